import type { Area } from '../core/context';

export const learningArea: Area = {};
