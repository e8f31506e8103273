export const CARD_PADDING = 14;

/** The size of the avatar or icon tile that starts a list row. */
export const ROW_LEADING_SIZE = 40;

/** Keeps sheets and toasts at the width of a large phone on wider screens. */
export const MAX_OVERLAY_WIDTH = 480;
