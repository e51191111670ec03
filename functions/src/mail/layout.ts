import escape from 'escape-html';

import type { Letter, Recipient } from './mail-kind';

const greetings = { en: 'Hello', de: 'Hallo' };

/** A letter as text and as HTML. */
export function layOut({ subject, paragraphs, action, footnote }: Letter, to: Recipient) {
  const body = [`${greetings[to.locale]} ${to.displayName},`, ...paragraphs];
  const text = [...body, action && `${action.label}:\n${action.url}`, footnote, 'Branchline'];
  const button =
    action &&
    `<p style="margin:24px 0"><a href="${escape(action.url)}" style="background:#15803d;color:#fff;padding:12px 24px;border-radius:6px;font-weight:600;text-decoration:none;display:inline-block">${escape(action.label)}</a></p>`;
  const html = [
    `<!doctype html><html lang="${to.locale}"><body style="margin:0;padding:24px;background:#e8e8e8">`,
    '<div style="max-width:520px;margin:auto;padding:24px;background:#fafafa;border-radius:8px;color:#404040;font:16px/24px system-ui,sans-serif">',
    '<p style="margin-top:0;color:#15803d;font-size:20px;font-weight:700">Branchline</p>',
    ...body.map((paragraph) => `<p>${escape(paragraph)}</p>`),
    button,
    footnote && `<p style="color:#636363;font-size:14px">${escape(footnote)}</p>`,
    '</div></body></html>',
  ];
  return {
    to: { name: to.displayName, address: to.email },
    subject,
    text: text.filter(Boolean).join('\n\n'),
    html: html.filter(Boolean).join('\n'),
  };
}
