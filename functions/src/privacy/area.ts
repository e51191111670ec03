import type { Area } from '../core/context';

export const privacyArea: Area = {};
