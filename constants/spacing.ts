export const GUTTER = 16;
export const GAP = 12;
export const SMALL_GAP = 8;

export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const SHEET_RADIUS = 24;

export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const LIST_ROW_HEIGHT = 54;
export const GRID_ROW_HEIGHT = 46;
export const GRID_LABEL_WIDTH = 44;

export const MAX_COLUMN_WIDTH = 600;
export const MIN_WIDE_WINDOW_WIDTH = 700;
export const MIN_TALL_WINDOW_HEIGHT = 640;
