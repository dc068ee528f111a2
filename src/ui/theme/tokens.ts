export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { card: 16, button: 14, field: 12, badge: 8, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
