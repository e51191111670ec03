export const outbox = {
  waiting: 'Waiting to be sent',
  failed: 'Not sent yet. {{reason}}',
  noAnswer: 'It is on its way, and will arrive when the connection is better.',
  tooLate: 'What you deleted had already been sent, and cannot be taken back.',
  refused: 'A change could not be saved. {{reason}}',
  rescued: 'This could not be sent, so it was kept as a draft. {{reason}}',
  damaged: 'An unsent item on this device was damaged and could not be sent.',
  deviceFull: 'This device has no storage left. Free some space and try again.',
  lostBySigningOut_one: '1 item has not been sent yet and will be lost.',
  lostBySigningOut_other: '{{count}} items have not been sent yet and will be lost.',
  recallLost: 'Something that you deleted may already have been sent, and would then stay.',
  composer: {
    used: '{{used, number}} of {{most, number}} characters',
    tooLong: 'There is room for at most {{most, number}} characters. This text has {{used, number}}.',
  },
  discard: {
    title: 'Delete without sending?',
    message: 'Its text and attachments will be removed from this device.',
  },
};
