export const privacy = {
  refusals: {
    noRequest: 'This request has been withdrawn or decided in the meantime.',
    beingDeleted: 'This person is being deleted, which cannot be stopped.',
  },
};
