export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, card: 16, tabBar: 20, sheet: 24, hero: 40, full: 999 } as const;

export const size = { touchTarget: 44, control: 52 } as const;

/** Window widths at the default font scale. Only large text makes a phone narrower than `largeText`. */
export const breakpoint = { largeText: 300, smallPhone: 360 } as const;

export const FADE_DURATION_MS = 180;
