export const SPACING = { small: 8, medium: 16, large: 24 };
export const CARD_RADIUS = 20;
export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 560;

/** Font scale limit for text that cannot wrap, such as button labels and large figures. */
export const SINGLE_LINE_MAX_FONT_SCALE = 1.4;
