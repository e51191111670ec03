import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

import { IconButton } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { confirmDelete } from './confirm-delete';

interface ToolsProps {
  /** Such as "Lesson 2". */
  name: string;
  first: boolean;
  last: boolean;
  /** Nothing was typed in it, so deleting it needs no question. */
  blank: boolean;
  onMove: (by: -1 | 1) => void;
  onDelete: () => void;
}

/** Up, down and delete. */
export function BlockTools({ name, first, last, blank, onMove, onDelete }: ToolsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <IconButton
        icon={IconArrowUp}
        ink="muted"
        label={t('learning.builder.up', { name })}
        disabled={first}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={IconArrowDown}
        ink="muted"
        label={t('learning.builder.down', { name })}
        disabled={last}
        onPress={() => onMove(1)}
      />
      <IconButton
        icon={IconTrash}
        ink="danger"
        label={t('learning.builder.delete', { name })}
        onPress={async () => (blank || (await confirmDelete(name))) && onDelete()}
      />
    </Row>
  );
}

/** Hides its children without unmounting them, so that an upload inside carries on. */
export const Kept = ({ shown, children }: { shown: boolean; children: ReactNode }) => (
  <View style={!shown && styles.hidden}>{children}</View>
);

interface BlockProps extends ToolsProps {
  title: string;
  /** Shown after the name, such as "4 cards". */
  detail?: string;
  open: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A lesson or question in the builder: a card that folds open. */
export function Block({ title, detail, open, onToggle, children, ...tools }: BlockProps) {
  return (
    <View role="group" aria-label={tools.name}>
      <Card flush>
        <Row gap="none" style={styles.header}>
          <Touchable aria-expanded={open} onPress={onToggle} style={styles.summary}>
            <Icon icon={open ? IconChevronDown : IconChevronRight} ink="muted" />
            <Stack gap="none" grow>
              <Text kind="caption" ink="muted">
                {[tools.name, detail].filter(Boolean).join(' · ')}
              </Text>
              <Text kind="strong" numberOfLines={2}>
                {title}
              </Text>
            </Stack>
          </Touchable>
          <BlockTools {...tools} />
        </Row>
        <Kept shown={open}>
          <Divider />
          <Stack style={styles.body}>{children}</Stack>
        </Kept>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  header: { paddingRight: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.snug,
    paddingRight: 0,
  },
  body: { padding: space.md },
});
