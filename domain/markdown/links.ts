/** Where a link in someone's text leads: to another app, to one of our screens, or (null) nowhere. */
export function linkTarget(href: string): 'outside' | 'inside' | null {
  if (/^(https?:\/\/[^\s/]|mailto:\S|tel:\S)/i.test(href)) return 'outside';
  return /^\/[a-z][^\s\\]*$/i.test(href) ? 'inside' : null;
}
