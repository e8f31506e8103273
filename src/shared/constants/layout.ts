export const CARD_PADDING = 14;

/** The size of the avatar or icon tile that starts a list row. */
export const ROW_LEADING_SIZE = 40;
