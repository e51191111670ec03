import { locationCatalogue } from '@domain/people/location';
import { directoryEntry } from '@domain/people/user';

import { docSource } from './sources';

export const personSource = (userId: string) => docSource('directory', userId, directoryEntry);

export const locationsSource = () => docSource('catalogue', 'locations', locationCatalogue);
