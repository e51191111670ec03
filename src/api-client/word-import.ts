import { manualImport } from '@domain/word-import/import';

import { docSource } from './sources';

export const manualImportSource = (userId: string) => docSource('manualImports', userId, manualImport);
