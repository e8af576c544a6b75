export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24 } as const;

export const radii = {
  tile: 8,
  group: 12,
  button: 14,
  tabBar: 16,
  card: 18,
  hero: 22,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  header: 48,
  button: 56,
  iconTile: 30,
  maxContentWidth: 560,
} as const;

/** Centers content in a column of limited width on tablets and wide windows. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
