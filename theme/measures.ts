/** Spacing, corners and shadows, in points. */
export const gap = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const corner = { field: 14, photo: 18, panel: 24, round: 999 } as const;

/** The least side of anything that can be tapped. */
export const TOUCH = 44;

export const WIDEST_PHONE = 480;

export const lift = {
  panel: '0 16px 36px -22px rgba(9,28,61,0.32)',
  floating: '0 4px 18px rgba(9,28,61,0.18)',
} as const;

/** Reanimated skips these when the system asks for reduced motion. */
export const springs = {
  glide: { duration: 280, dampingRatio: 1 },
} as const;
