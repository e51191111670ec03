import { doc, orderBy, runTransaction, serverTimestamp, where } from 'firebase/firestore';

import { manualCatalogue } from '@domain/manuals/catalogue';
import { categoryCatalogue } from '@domain/manuals/category';
import { manual, versionId, type ManualContent, type VersionKey } from '@domain/manuals/manual';

import { db } from './firebase';
import { docSource, listSource } from './sources';

/** The most values that Firestore takes in one `in` filter. */
export const IDS_PER_QUERY = 30;

const list = { path: 'manuals', schema: manual };
const versionRef = (key: VersionKey) => doc(db(), 'manuals', versionId(key));

export const manualCatalogueSource = () => docSource('catalogue', 'manuals', manualCatalogue);

export const categoriesSource = () => docSource('catalogue', 'manualCategories', categoryCatalogue);

export const versionSource = (key: VersionKey) => docSource('manuals', versionId(key), manual);

export const releasedSource = (manualIds: string[]) =>
  listSource({
    ...list,
    key: ['released', ...manualIds],
    constraints: [where('status', '==', 'released'), where('manualId', 'in', manualIds)],
    limit: manualIds.length,
  });

export const historySource = (manualId: string, limit: number) =>
  listSource({
    ...list,
    key: ['history', manualId],
    constraints: [where('manualId', '==', manualId), orderBy('version', 'desc')],
    limit,
  });

export const draftsSource = (limit: number) =>
  listSource({
    ...list,
    key: ['drafts'],
    constraints: [where('status', '==', 'draft'), orderBy('updatedAt', 'desc')],
    limit,
  });

/** The last version of each manual that was withdrawn altogether. */
export const withdrawnSource = (limit: number) =>
  listSource({
    ...list,
    key: ['withdrawn'],
    constraints: [
      where('status', '==', 'withdrawn'),
      where('replaced', '==', false),
      orderBy('updatedAt', 'desc'),
    ],
    limit,
  });

interface Save {
  content: ManualContent;
  ownerId: string;
  saveId: string;
  /** The saves that this text builds on. */
  knownSaves: string[];
}

/** Saves a draft, unless it holds a save that is not among the known ones. Resolves to whether it is saved. */
export function saveDraft(key: VersionKey, { content, ownerId, saveId, knownSaves }: Save): Promise<boolean> {
  const ref = versionRef(key);
  const fields = { ...content, saveId, updatedAt: serverTimestamp() };
  return runTransaction(db(), async (tx) => {
    const stored = await tx.get(ref);
    if (!stored.exists()) tx.set(ref, { ...key, ...fields, ownerId, status: 'draft' });
    else if (knownSaves.includes(stored.get('saveId'))) tx.update(ref, fields);
    // After a lost acknowledgement the SDK tries again, and finds this very save.
    else return stored.get('saveId') === saveId;
    return true;
  });
}

/** A transaction fails when the connection does, where a plain delete would wait and strike later. */
export const deleteDraft = (key: VersionKey) =>
  runTransaction(db(), async (tx) => void tx.delete(versionRef(key)));
