import { Platform } from 'react-native';

import { radius, space, typeScale } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

const code = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 14 };

/** Keyed by the library's node types. It hands a node's text styles down to the text within. */
export const useMarkdownStyles = themedStyles((colors) => {
  const codeBlock = {
    ...code,
    padding: space.snug,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  };
  return {
    body: { ...typeScale.body, color: colors.text, gap: space.snug },
    paragraph: { gap: space.sm },
    heading1: { fontSize: 23, lineHeight: 30, fontWeight: '700', marginTop: space.sm },
    heading2: { fontSize: 20, lineHeight: 28, fontWeight: '600', marginTop: space.sm },
    heading3: { ...typeScale.title, marginTop: space.xs },
    heading4: typeScale.heading,
    heading5: typeScale.strong,
    heading6: { ...typeScale.strong, color: colors.muted },
    strong: { fontWeight: '700' },
    link: { color: colors.brand, textDecorationLine: 'underline' },
    blockquote: {
      gap: space.sm,
      paddingVertical: space.sm,
      paddingHorizontal: space.snug,
      borderLeftWidth: 4,
      borderColor: colors.brand,
      backgroundColor: colors.surface,
      fontStyle: 'italic',
    },
    hr: { height: 1, marginVertical: space.xs, backgroundColor: colors.border },
    code_inline: { ...code, backgroundColor: colors.fill },
    code_block: codeBlock,
    fence: codeBlock,
    list: { gap: space.xs },
    list_item: { flexDirection: 'row', gap: space.sm },
    list_mark: { ...typeScale.body, minWidth: 20, textAlign: 'right', color: colors.muted },
    list_content: { flex: 1, gap: space.xs },
    table_frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
    table: { flexGrow: 1 },
    thead: { backgroundColor: colors.surface },
    tr: { flexDirection: 'row' },
    th: typeScale.strong,
    td: typeScale.small,
    cell: { paddingHorizontal: space.snug, paddingVertical: space.sm },
    ruled: { borderTopWidth: 1, borderColor: colors.border },
  } as const;
});

export type MarkdownStyles = ReturnType<typeof useMarkdownStyles>;
