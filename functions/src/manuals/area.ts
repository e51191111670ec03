import type { Area } from '../core/context';

export const manualsArea: Area = {};
