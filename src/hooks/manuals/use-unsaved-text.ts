import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { unsavedTextOf, type UnsavedText } from '@/services/manuals/unsaved-text';

import { useAppNavigation } from '../ui/use-app-navigation';
import { useSettled } from '../ui/use-settled';

/** Keeps an editor's unsaved text on the device until they leave the form. Returns whether the device took it. */
export function useUnsavedText(manualId: string | null, text: UnsavedText | null): boolean {
  const navigation = useAppNavigation();
  const route = useRoute();
  const settled = useSettled(text);
  const [kept, setKept] = useState(true);

  useEffect(() => {
    const place = unsavedTextOf(manualId);
    (settled ? place.write(settled) : place.forget()).then(
      () => setKept(true),
      () => setKept(false),
    );
  }, [manualId, settled]);

  useEffect(
    () => () => {
      // Whoever navigated away has saved or agreed to discard. After a crash the route is still there, and so is the text.
      if (!navigation.getState().routes.some(({ key }) => key === route.key))
        unsavedTextOf(manualId).forget().catch(console.warn);
    },
    [manualId, navigation, route.key],
  );
  return kept;
}
