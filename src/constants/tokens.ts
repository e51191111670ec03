export const space = { xxs: 2, xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { small: 4, control: 6, card: 8, sheet: 12, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

/** From these window widths on: things side by side; more table columns; the side rail and two panes. */
export const breakpoint = { phone: 270, tablet: 624, wide: 1000 } as const;

/** A window lower than this has no room for ornament. */
export const SHORT_WINDOW = 480;

/** Draws a browser's focus ring inside its element, where no card or list can cut it off. */
export const innerFocusRing = { outlineOffset: -2 } as const;

/** How wide content may grow on a large screen. */
export const measure = { dialog: 400, sheet: 520, reading: 760, table: 1200 } as const;

export const elevation = {
  raised: '0 1px 2px rgba(0, 0, 0, 0.05)',
  overlay: '0 4px 12px rgba(0, 0, 0, 0.15)',
} as const;

/** How far the system's text size enlarges titles and badges. Running text has no limit. */
export const TITLE_SCALE = 2;

export const typeScale = {
  display: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  figure: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;
