import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  refusals: {
    noRequest: 'Dieser Antrag wurde inzwischen zurückgezogen oder entschieden.',
    beingDeleted: 'Diese Person wird gerade gelöscht. Das lässt sich nicht mehr anhalten.',
  },
};
