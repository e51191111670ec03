import MarkdownIt from 'markdown-it';

/** Branchline's dialect: raw HTML stays text, a line break is kept, and quotes stay as they were typed. */
export function createParser() {
  const dialect = new MarkdownIt({ html: false, breaks: true, linkify: true, typographer: false });
  // Both kinds mean a new line here, and the view's library would tear a paragraph apart at a hard one.
  dialect.core.ruler.push('one_kind_of_break', ({ tokens }) => {
    for (const token of tokens.flatMap(({ children }) => children ?? []))
      if (token.type === 'hardbreak') token.type = 'softbreak';
  });
  return dialect;
}

export const parser = createParser();
