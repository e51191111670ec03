import { MINUTE } from '@domain/common/fields';

import type { saveFile as onPhones } from './save-file';

export const saveFile: typeof onPhones = async ({ name, type, content }) => {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the person has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
};
