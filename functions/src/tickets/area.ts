import type { Area } from '../core/context';

export const ticketsArea: Area = {};
