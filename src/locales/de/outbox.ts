import type { outbox as english } from '../en/outbox';

export const outbox: typeof english = {
  waiting: 'Wartet auf Versand',
  failed: 'Noch nicht gesendet. {{reason}}',
  noAnswer: 'Der Eintrag ist unterwegs und kommt an, sobald die Verbindung besser ist.',
  tooLate: 'Was Sie gelöscht haben, war schon gesendet und lässt sich nicht zurückholen.',
  refused: 'Eine Änderung ließ sich nicht speichern. {{reason}}',
  rescued: 'Das ließ sich nicht senden und bleibt als Entwurf erhalten. {{reason}}',
  damaged: 'Ein ungesendeter Eintrag auf diesem Gerät war beschädigt und ließ sich nicht senden.',
  deviceFull: 'Der Speicher dieses Geräts ist voll. Schaffen Sie Platz und versuchen Sie es erneut.',
  lostBySigningOut_one: '1 Eintrag wurde noch nicht gesendet und geht verloren.',
  lostBySigningOut_other: '{{count}} Einträge wurden noch nicht gesendet und gehen verloren.',
  recallLost: 'Etwas, das Sie gelöscht haben, wurde vielleicht schon gesendet und bliebe dann bestehen.',
  composer: {
    used: '{{used, number}} von {{most, number}} Zeichen',
    tooLong: 'Es passen höchstens {{most, number}} Zeichen. Dieser Text hat {{used, number}}.',
  },
  discard: {
    title: 'Löschen, ohne zu senden?',
    message: 'Text und Anhänge werden von diesem Gerät entfernt.',
  },
};
