export const radii = {
  thumbnail: 4,
  tile: 12,
  control: 14,
  tab: 17,
  card: 18,
  tabBar: 22,
  dialog: 24,
  hero: 28,
  pill: 999,
} as const;

export const spacing = {
  hair: 2,
  tight: 4,
  snug: 8,
  gap: 12,
  card: 16,
  gutter: 20,
  section: 28,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  row: 64,
  iconTile: 36,
  tab: 54,
  progressBar: 8,
} as const;
