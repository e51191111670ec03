import type { Locale } from '@domain/common/fields';

import type { Letter } from '../mail/mail-kind';

type Wording = (title: string, url: string) => Omit<Letter, 'subject'>;

/** The post itself stays out of the mail: it is read and confirmed in the app. */
export const requiredReadLetter: Record<Locale, Wording> = {
  en: (title, url) => ({
    paragraphs: [`Your head office asks you to read “${title}” and to confirm that you have read it.`],
    action: { label: 'Read and confirm', url },
    footnote:
      'You get this mail because push notifications do not reach you. To stop these mails, turn News off in your profile.',
  }),
  de: (title, url) => ({
    paragraphs: [`Ihre Zentrale bittet Sie, „${title}“ zu lesen und das Lesen zu bestätigen.`],
    action: { label: 'Lesen und bestätigen', url },
    footnote:
      'Sie erhalten diese E-Mail, weil Push-Mitteilungen Sie nicht erreichen. Wenn Sie das nicht möchten, schalten Sie News in Ihrem Profil aus.',
  }),
};
