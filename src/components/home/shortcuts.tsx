import { useLinkTo } from '@react-navigation/native';
import IconAdjustments from '@tabler/icons-react-native/IconAdjustments';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useLayout } from '@/hooks/ui/use-layout';

import { Section } from '../ui/card';
import { IconTile, type Glyph } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/stack';

export interface Shortcut {
  title: ParseKeys;
  hint: ParseKeys;
  icon: Glyph;
  /** The screen's address, such as `/people`. */
  path: string;
}

/** The way to the management screens. */
export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { tablet } = useLayout();
  if (shortcuts.length === 0) return null;
  return (
    <Section title={t('home.manage')} icon={IconAdjustments} flush>
      <Row wrap gap="none" align="stretch">
        {shortcuts.map(({ title, hint, icon, path }) => (
          <ListRow
            key={path}
            title={t(title)}
            subtitle={t(hint)}
            leading={<IconTile icon={icon} />}
            onPress={() => linkTo(path)}
            style={{ width: tablet ? '50%' : '100%' }}
          />
        ))}
      </Row>
    </Section>
  );
}
