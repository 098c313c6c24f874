export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  sheet: 30,
  card: 24,
  tile: 18,
  button: 16,
  input: 14,
  iconTile: 12,
  mark: 4,
  pill: 999,
} as const;

export const sizes = {
  narrowScreen: 360,
  touchTarget: 44,
  input: 48,
  multilineInput: 96,
  button: 54,
  iconTile: 38,
  largeIconTile: 64,
  plusButton: 62,
  tabBar: 64,
  smallIcon: 15,
  icon: 19,
  tabIcon: 22,
  largeIcon: 28,
  dot: 8,
  bar: 8,
  ring: 208,
  smallAvatar: 24,
  largeAvatar: 96,
} as const;

export const opacities = { disabled: 0.5 } as const;

export const motion = { bezier: [0.2, 0.9, 0.25, 1], entranceMs: 250, chartMs: 600 } as const;
