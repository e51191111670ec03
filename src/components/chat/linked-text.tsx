import { Fragment } from 'react';

import { linkTarget } from '@domain/markdown/links';
import { createParser } from '@domain/markdown/parser';

import { MarkdownLink } from '../markdown/markdown-link';
import { Text } from '../ui/text';

// In a chat, people leave out the https://.
const finder = createParser().linkify.set({ fuzzyLink: true });

/** Typed text, exactly as typed, in which web and e-mail addresses can be tapped. It goes inside a `Text`. */
export function LinkedText({ text }: { text: string }) {
  const links = finder.match(text)?.filter(({ url }) => linkTarget(url) === 'outside') ?? [];
  return (
    <>
      {links.map(({ index, raw, url }, position) => (
        <Fragment key={index}>
          {text.slice(links[position - 1]?.lastIndex, index)}
          <MarkdownLink href={url}>
            <Text ink="info" style={{ textDecorationLine: 'underline' }}>
              {raw}
            </Text>
          </MarkdownLink>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.lastIndex)}
    </>
  );
}
