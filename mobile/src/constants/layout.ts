export const GUTTER = 20;
export const CONTENT_WIDTH = 576;
export const TAB_BAR_HEIGHT = 68;
/** Below this height, decoration and padding give way so that a screen's action stays in view. */
export const SHORT_WINDOW = 700;

/** Centres content and keeps it readable on wide screens. */
export const COLUMN = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  // In a browser, a list wraps its header in a block, where alignSelf does nothing.
  marginHorizontal: 'auto',
  paddingHorizontal: GUTTER,
} as const;

export const CARD_SHADOW = { boxShadow: '0 1px 3px rgba(9, 9, 11, 0.07)' } as const;
export const FLOATING_SHADOW = { boxShadow: '0 6px 24px rgba(9, 9, 11, 0.16)' } as const;

/** Longer than the gap in a double tap, and shorter than it takes to read a sheet. */
export const DOUBLE_TAP_MS = 450;
