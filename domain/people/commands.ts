import { z } from 'zod';

import { command } from '../common/command';
import { id } from '../common/fields';
import { peopleFilter } from './filter';
import { IMPORT_BYTES_MAX, type ImportPreview } from './import/records';
import { locationDetails } from './location';
import { mailId, UNSENT_SHOWN, type UnsentMail } from './unsent-mail';
import { displayName, emailAddress, personDetails } from './user';

const person = z.object({ userId: id });

/** The file travels as base64, once for the preview and once more to confirm it, so a preview stores nothing. */
const upload = z.object({ file: z.string().max(Math.ceil(IMPORT_BYTES_MAX / 3) * 4) });

export const peopleCommands = {
  'people.invite': command('admin', personDetails).returns<{ userId: string }>(),
  'people.resendInvite': command('admin', person).returns(),
  'people.resendInvites': command(
    'admin',
    peopleFilter.extend({ standing: z.enum(['invited', 'failed']) }),
  ).returns(),
  'people.correctEmail': command('admin', person.extend({ email: emailAddress })).returns(),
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
  'people.previewImport': command('admin', upload).returns<ImportPreview>(),
  'people.startImport': command('admin', upload.extend({ importId: id })).returns(),
  'people.export': command('admin', peopleFilter).returns<{ csv: string }>(),
  'people.unsentMail': command('admin', z.object({})).returns<{ failed: UnsentMail[]; waiting: number }>(),
  'people.retryMail': command(
    'admin',
    z.object({ mailIds: z.array(mailId).min(1).max(UNSENT_SHOWN) }),
  ).returns(),
  'people.discardMail': command('admin', z.object({ mailId })).returns(),
};

export type PeopleRefusal =
  | 'emailTaken'
  | 'lastAdmin'
  | 'notInvited'
  | 'unknownLocation'
  | 'locationNameTaken'
  | 'locationInUse'
  | 'tooManyLocations';
