import { z } from 'zod';

import { command } from '../common/command';
import { fileUrl } from './url';

export const filesCommands = {
  'files.setPhoto': command('signedIn', z.object({ photoUrl: fileUrl.nullable() })).returns(),
};

export type FilesRefusal = 'empty' | 'tooLarge' | 'unreadable' | 'notAnImage' | 'tooManyPixels';
