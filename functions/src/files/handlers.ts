import type { filesCommands } from '@domain/files/commands';
import { fileIdOf } from '@domain/files/url';
import { Refusal } from '@domain/refusal';

import type { Handlers } from '../core/context';
import { changePerson } from '../people/change';
import { grantVideo } from '../video/grants';
import { openFile } from './access';
import { removeFile } from './records';

export const filesHandlers: Handlers<typeof filesCommands> = {
  'files.grantVideo': grantVideo,

  async 'files.setPhoto'(ctx, { photoUrl }, caller) {
    if (photoUrl) {
      const { scope } = await openFile(ctx, photoUrl, caller);
      if (scope.kind !== 'person' || scope.id !== caller.id) throw new Refusal('common.refusals.forbidden');
    }
    await changePerson(ctx, caller.id, () => ({ photoUrl }));
    const replaced = caller.photoUrl !== photoUrl && fileIdOf(caller.photoUrl ?? '');
    if (replaced) await removeFile(ctx, replaced);
  },
};
