import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useTranslation } from 'react-i18next';

import { childrenOf, type Category } from '@domain/manuals/category';

import { space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { runCommand } from '@/services/commands';

import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

interface Props {
  category: Category & { depth: number };
  all: Category[];
  onEdit: () => void;
}

export function CategoryRow({ category: { id, name, parentId, depth }, all, onEdit }: Props) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  const siblings = childrenOf(all, parentId);
  const at = siblings.findIndex((sibling) => sibling.id === id);
  const moveTo = (position: number) => ({
    disabled: !siblings[position],
    onPress: () => runCommand('manuals.placeCategory', { id, position }),
  });
  return (
    <Card flush style={{ marginLeft: (depth - 1) * (tablet ? space.lg : space.snug) }}>
      <Row gap="none" style={{ padding: space.xs, paddingLeft: space.md }}>
        <Stack grow>
          <Text kind="strong">{name}</Text>
        </Stack>
        <IconButton icon={IconArrowUp} label={t('manuals.categories.up', { name })} {...moveTo(at - 1)} />
        <IconButton icon={IconArrowDown} label={t('manuals.categories.down', { name })} {...moveTo(at + 1)} />
        <IconButton
          icon={IconPencil}
          ink="brand"
          label={t('manuals.categories.editNamed', { name })}
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
}
