import type { news as english } from '../en/news';

export const news: typeof english = {
  problems: {
    noAudience: 'Wählen Sie mindestens eine Rolle oder einen Standort, oder lassen Sie Gäste zu.',
  },
  refusals: {
    notYours: 'Jemand anderes arbeitet an diesem Beitrag. Übernehmen Sie ihn, um ihn zu ändern.',
    alreadyPublished:
      'Dieser Beitrag wurde inzwischen veröffentlicht. Öffnen Sie ihn, um ihn zu korrigieren.',
    notPublished: 'Dieser Beitrag ist nicht veröffentlicht.',
    publishTimePassed:
      'Der Zeitpunkt ist vorbei. Wählen Sie einen späteren, oder veröffentlichen Sie sofort.',
    confirmByTooEarly: 'Die Frist zum Bestätigen muss nach der Veröffentlichung liegen.',
    correctedMeanwhile:
      'Dieser Beitrag wurde gerade korrigiert. Prüfen Sie die neue Fassung und versuchen Sie es dann erneut.',
  },
};
