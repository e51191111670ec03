import type { Area } from '../core/context';
import { followUp } from './change';

export const peopleArea: Area = { jobs: [followUp] };
