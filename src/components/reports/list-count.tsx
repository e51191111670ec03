import { useTranslation } from 'react-i18next';

import { space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';

import { Divider } from '../ui/card';
import { Text } from '../ui/text';

/** The foot of a list's card. A phone has neither the card nor the room. */
export function ListCount({ shown, total }: { shown: number; total?: number }) {
  const { t } = useTranslation();
  if (!useLayout().wide || shown === 0) return null;
  return (
    <>
      <Divider />
      <Text kind="overline" ink="muted" center style={{ padding: space.sm }}>
        {t(total === undefined ? 'common.shown' : 'common.shownOf', { shown, total })}
      </Text>
    </>
  );
}
