import { PixelRatio, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import type { MarkdownStyles } from './styles';
import { TableFrame } from './table-frame';

const COLUMN = { least: 72, most: 240, perLetter: 8, padding: 26 };
const alignments: Record<string, 'flex-end' | 'center'> = {
  'text-align:right': 'flex-end',
  'text-align:center': 'center',
};

const letters = (node: ASTNode): number =>
  node.children.reduce((sum, child) => sum + letters(child), node.content?.length ?? 0);

const measured = new WeakMap<ASTNode, number[]>();

/** Rows are laid out one by one, so they line up only if each column's width is settled beforehand. */
function columnWidths(table: ASTNode): number[] {
  const known = measured.get(table);
  if (known) return known;
  const widths: number[] = [];
  const scale = PixelRatio.getFontScale();
  for (const cell of table.children.flatMap((group) => group.children).flatMap((row) => row.children)) {
    const wanted = Math.min(letters(cell) * COLUMN.perLetter + COLUMN.padding, COLUMN.most);
    widths[cell.index] = Math.max(widths[cell.index] ?? COLUMN.least * scale, wanted * scale);
  }
  measured.set(table, widths);
  return widths;
}

export function tableRules(styles: MarkdownStyles): RenderRules {
  const cell: RenderFunction = (node, children, [, , table]) => {
    const width = table && columnWidths(table)[node.index];
    const layout = { width, flexGrow: width, alignItems: alignments[node.attributes.style] };
    return (
      <View
        key={node.key}
        role={node.type === 'th' ? 'columnheader' : 'cell'}
        style={[styles.cell, node.type === 'td' && styles.ruled, layout]}
      >
        {children}
      </View>
    );
  };
  return {
    table: (node, children) => (
      <TableFrame key={node.key} width={columnWidths(node).reduce((a, b) => a + b, 0)}>
        {children}
      </TableFrame>
    ),
    tr: (node, children) => (
      <View key={node.key} role="row" style={styles.tr}>
        {children}
      </View>
    ),
    th: cell,
    td: cell,
  };
}
