export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { field: 10, card: 12, sheet: 16, pill: 20 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Keeps lines readable on an iPad and in landscape. */
export const MAX_CONTENT_WIDTH = 720;
