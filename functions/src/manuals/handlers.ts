import type { manualsCommands } from '@domain/manuals/commands';

import type { Handlers } from '../core/context';
import { deleteCategory, placeCategory, saveCategory } from './categories';
import { newVersion, takeOver } from './drafts';
import { release, releaseTogether, withdraw } from './release';

export const manualsHandlers: Handlers<typeof manualsCommands> = {
  'manuals.saveCategory': saveCategory,
  'manuals.placeCategory': placeCategory,
  'manuals.deleteCategory': deleteCategory,
  'manuals.newVersion': newVersion,
  'manuals.takeOver': takeOver,
  'manuals.release': release,
  'manuals.releaseTogether': releaseTogether,
  'manuals.withdraw': withdraw,
};
