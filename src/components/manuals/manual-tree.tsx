import IconBook2 from '@tabler/icons-react-native/IconBook2';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconFolderOpen from '@tabler/icons-react-native/IconFolderOpen';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toggled } from '@domain/common/lists';
import { treeRows, type TreeRow } from '@domain/manuals/tree';

import { space } from '@/constants/tokens';
import { useCan } from '@/hooks/auth/use-me';
import { useCategories, useManualCatalogue } from '@/hooks/manuals/use-catalogue';
import { formatNumber } from '@/lib/format';
import { useTheme } from '@/lib/theme';
import { useLibrary } from '@/services/manuals/library';

import { RecordList } from '../templates/record-list';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { ManualRow } from './manual-row';

/** Up to this many manuals, the tree starts unfolded. */
const FEW = 15;

/** The released manuals under their categories, which fold. */
export function ManualTree({ header }: { header?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const editor = useCan('editor');
  const catalogue = useManualCatalogue();
  const categories = useCategories().data;
  const heads = useLibrary((library) => library.heads);
  const [flipped, setFlipped] = useState<string[]>([]);
  const total = catalogue.data && Object.keys(catalogue.data.entries).length;

  const rows = useMemo(() => {
    if (!heads || (heads.length === 0 && total !== 0)) return undefined;
    const unfolded = (total ?? heads.length) <= FEW;
    return treeRows(categories ?? [], heads, (id) => flipped.includes(id) !== unfolded);
  }, [categories, heads, flipped, total]);

  function renderRow(row: TreeRow) {
    const indent = { paddingLeft: space.md * (row.depth + 1) };
    if ('manual' in row) return <ManualRow manual={row.manual} style={indent} />;
    const { category, count, open } = row;
    return (
      <ListRow
        title={category.name}
        aria-label={`${category.name}, ${t('manuals.count', { count })}`}
        aria-expanded={open}
        leading={<Icon icon={open ? IconFolderOpen : IconFolder} ink="brand" />}
        trailing={
          <Row>
            <Text kind="label" ink="muted">
              {formatNumber(count)}
            </Text>
            <Icon icon={open ? IconChevronUp : IconChevronDown} ink="muted" />
          </Row>
        }
        onPress={() => setFlipped(toggled(flipped, category.id))}
        style={[indent, { backgroundColor: colors.surface }]}
      />
    );
  }

  return (
    <RecordList
      query={{ ...catalogue, data: rows }}
      layout="rows"
      reorders
      header={header}
      renderRow={renderRow}
      empty={{
        icon: IconBook2,
        title: t('manuals.empty.title'),
        message: t(editor ? 'manuals.empty.editor' : 'manuals.empty.member'),
      }}
    />
  );
}
