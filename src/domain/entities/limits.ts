export const MAX_TITLE_LENGTH = 80;
export const MAX_REFILL_NOTE_LENGTH = 200;
/** Applies to recipe steps and diary notes. */
export const MAX_LONG_TEXT_LENGTH = 10_000;
/** Applies to a pasted recipe or palette. */
export const MAX_PASTED_TEXT_LENGTH = 100_000;
export const MAX_PALETTE_COLOR_COUNT = 12;
export const MAX_DIARY_PHOTO_COUNT = 10;
/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_SIZE = 1600;
