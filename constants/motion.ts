export const SHORT_ANIMATION_MS = 150;
export const LONG_ANIMATION_MS = 250;
