import { z } from 'zod';

import { command } from '../common/command';
import { id } from '../common/fields';
import { rejection } from './deletion';

const person = z.object({ userId: id });

export const privacyCommands = {
  /** Gathers the caller's own data into a zip, and returns its file URL. */
  'privacy.export': command('signedIn', z.object({})).returns<{ url: string }>(),
  'privacy.withdraw': command('signedIn', z.object({})).returns(),
  /** Files a request for someone else, unless they have one. */
  'privacy.file': command('admin', person).returns(),
  /** Disables the person and starts the job that deletes them. */
  'privacy.process': command('admin', person).returns(),
  'privacy.reject': command('admin', rejection.extend(person.shape)).returns(),
};

export type PrivacyRefusal = 'noRequest' | 'beingDeleted';
