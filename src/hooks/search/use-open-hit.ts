import { useLinkTo } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { coursePath } from '@domain/learning/course';
import { postPath } from '@domain/news/post';
import type { Hit } from '@domain/search/hit';

import { offerPost } from '@/services/search/post-copy';
import { isOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { useAppNavigation } from '../ui/use-app-navigation';

/** Of the terms that stand for a typed word, how many a manual's address carries to be highlighted there. */
const TERMS_CARRIED = 5;

/** Opens what a search found: a manual at the section that matches. */
export function useOpenHit() {
  const navigation = useAppNavigation();
  const linkTo = useLinkTo();
  const me = useMe();
  return async ({ record: { kind, recordId }, found }: Hit, section?: string) => {
    Keyboard.dismiss();
    if (kind === 'post' && !isOnline()) await offerPost(me, recordId).catch(console.warn);
    if (kind !== 'manual') return linkTo(kind === 'post' ? postPath(recordId) : coursePath(recordId));
    const find = found.flatMap((terms) => terms.slice(0, TERMS_CARRIED)).join(' ');
    navigation.navigate('Manual', { manualId: recordId, ...(section && { section, find }) });
  };
}
