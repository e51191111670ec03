export const people = {
  roles: {
    member: 'Member',
    guest: 'Guest',
    editor: 'Editor',
    agent: 'Support agent',
    admin: 'Admin',
  },
  problems: {
    guestAlone: 'A guest cannot hold another role.',
  },
  refusals: {
    emailTaken: 'Someone with this address already has an account or an invitation.',
    lastAdmin: 'This is the last active admin. Make someone else an admin first.',
    notInvited: 'This person has no open invitation.',
    unknownLocation: 'This location no longer exists.',
    locationNameTaken: 'A location with this name already exists.',
    locationInUse: 'People still belong to this location. Move them first.',
    tooManyLocations: 'There can be at most {{most, number}} locations.',
  },
};
