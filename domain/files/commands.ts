import { z } from 'zod';

import { command } from '../common/command';
import { fileUrl } from './url';

export const filesCommands = {
  'files.setPhoto': command('signedIn', z.object({ photoUrl: fileUrl.nullable() })).returns(),
  /** The path, below the video's URL, at which a player finds its stream, and the picture's width ÷ height. */
  'files.grantVideo': command('staff', z.object({ url: fileUrl })).returns<{ path: string; shape: number }>(),
};

export type FilesRefusal = 'empty' | 'tooLarge' | 'unreadable' | 'notAnImage' | 'tooManyPixels';
