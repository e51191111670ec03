import { z } from 'zod';

import { command } from '../common/command';
import { id } from '../common/fields';
import { locationDetails } from './location';
import { displayName, personDetails } from './user';

const person = z.object({ userId: id });

export const peopleCommands = {
  'people.invite': command('admin', personDetails).returns<{ userId: string }>(),
  'people.resendInvite': command('admin', person).returns(),
  'people.update': command(
    'admin',
    personDetails.pick({ displayName: true, roles: true, locationId: true }).partial().extend(person.shape),
  ).returns(),
  'people.disable': command('admin', person).returns(),
  'people.enable': command('admin', person).returns(),
  'people.renameSelf': command('signedIn', z.object({ displayName })).returns(),
  'people.saveLocation': command('admin', locationDetails.extend({ id: id.optional() })).returns<{
    id: string;
  }>(),
  'people.deleteLocation': command('admin', z.object({ id })).returns(),
};

export type PeopleRefusal =
  | 'emailTaken'
  | 'lastAdmin'
  | 'notInvited'
  | 'unknownLocation'
  | 'locationNameTaken'
  | 'locationInUse'
  | 'tooManyLocations';
