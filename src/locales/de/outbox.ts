import type { outbox as english } from '../en/outbox';

export const outbox: typeof english = {
  waiting: 'Wartet auf Versand',
  failed: 'Noch nicht gesendet. {{reason}}',
  refused: 'Eine Änderung ließ sich nicht speichern. {{reason}}',
  rescued: 'Das ließ sich nicht senden und bleibt als Entwurf erhalten. {{reason}}',
  damaged: 'Ein ungesendeter Eintrag auf diesem Gerät war beschädigt und ließ sich nicht senden.',
  deviceFull: 'Der Speicher dieses Geräts ist voll. Schaffen Sie Platz und versuchen Sie es erneut.',
  lostBySigningOut_one: '1 Eintrag wurde noch nicht gesendet und geht verloren.',
  lostBySigningOut_other: '{{count}} Einträge wurden noch nicht gesendet und gehen verloren.',
  discard: {
    title: 'Löschen, ohne zu senden?',
    message: 'Text und Anhänge werden von diesem Gerät entfernt.',
  },
};
