import { postRevision, revisionId } from '@domain/news/revision';

import { docSource } from '@/api-client/sources';

import { useLiveDoc } from '../data/use-live';

export const useWording = (postId: string, revision: number) =>
  useLiveDoc(docSource('newsRevisions', revisionId(postId, revision), postRevision));
