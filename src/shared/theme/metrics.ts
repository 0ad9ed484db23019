export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 14, card: 22, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  mainButton: 52,
  maxContentWidth: 640,
  tabBarHeight: 64,
  /** Height by which the centre button rises above the tab bar. */
  tabBarRise: 24
} as const;

export const MOTION_DURATION_MS = 200;
