import { memo, useMemo, type ReactNode } from 'react';
import Markdown from 'react-native-markdown-display';

import { parser } from '@domain/markdown/parser';

import { markdownRules } from './rules';
import { useMarkdownStyles } from './styles';

interface Props {
  body: string;
  /** Draws each run of text, to mark search hits for one. Keep it stable: a new function renders the body anew. */
  renderText?: (text: string) => ReactNode;
}

/** A post's or a manual's text. Render a very long one by its parts (`splitSections`). */
export const MarkdownView = memo(function MarkdownView({ body, renderText }: Props) {
  const styles = useMarkdownStyles();
  const rules = useMemo(() => markdownRules(styles, renderText), [styles, renderText]);
  return (
    <Markdown markdownit={parser} rules={rules} style={styles} mergeStyle={false}>
      {body}
    </Markdown>
  );
});
