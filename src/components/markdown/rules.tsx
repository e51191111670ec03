import { Fragment, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { RenderFunction, RenderRules } from 'react-native-markdown-display';

import { linkTarget } from '@domain/markdown/links';

import { MarkdownImage } from './markdown-image';
import { MarkdownLink } from './markdown-link';
import type { MarkdownStyles } from './styles';
import { tableRules } from './table-rules';

const LEVELS = [1, 2, 3, 4, 5, 6];

function headingRule(level: number): RenderFunction {
  return function heading(node, children, _parents, sheet) {
    return (
      // The screen's own title is level 1.
      <View
        key={node.key}
        accessible
        role="heading"
        aria-level={Math.max(level, 2)}
        style={{ marginTop: sheet[node.type].marginTop }}
      >
        {children}
      </View>
    );
  };
}

/** Where the library's own rules lack a role, open any address or load any image. */
export function markdownRules(styles: MarkdownStyles, renderText?: (text: string) => ReactNode): RenderRules {
  const list: RenderFunction = (node, children) => (
    <View key={node.key} role="list" style={styles.list}>
      {children}
    </View>
  );
  const unlinked = { color: styles.body.color, textDecorationLine: 'none' } as const;

  return {
    ...Object.fromEntries(LEVELS.map((level) => [`heading${level}`, headingRule(level)])),
    ...tableRules(styles),
    bullet_list: list,
    ordered_list: list,
    list_item: (node, children, [parent]) => (
      <View key={node.key} role="listitem" style={styles.list_item}>
        <Text aria-hidden={parent?.type !== 'ordered_list'} style={styles.list_mark}>
          {parent?.type === 'ordered_list' ? `${Number(parent.attributes.start ?? 1) + node.index}.` : '•'}
        </Text>
        <View style={styles.list_content}>{children}</View>
      </View>
    ),
    textgroup: (node, children) => (
      <Text key={node.key} selectable>
        {children}
      </Text>
    ),
    text(node, _children, parents, _sheet, inherited) {
      const dead = parents.some(({ type, attributes }) => type === 'link' && !linkTarget(attributes.href));
      return (
        <Text key={node.key} style={[inherited, dead && unlinked]}>
          {renderText ? renderText(node.content) : node.content}
        </Text>
      );
    },
    link: (node, children) => (
      <MarkdownLink key={node.key} href={node.attributes.href}>
        {children}
      </MarkdownLink>
    ),
    // A link around an image: a tap on an image enlarges it.
    blocklink: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
    image: (node) => (
      <MarkdownImage key={node.key} url={node.attributes.src} description={node.attributes.alt} />
    ),
  };
}
