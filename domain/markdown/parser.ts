import MarkdownIt from 'markdown-it';

/** Branchline's dialect: raw HTML stays text, a line break is kept, and quotes stay as they were typed. */
export const createParser = () =>
  new MarkdownIt({ html: false, breaks: true, linkify: true, typographer: false });

export const parser = createParser();
