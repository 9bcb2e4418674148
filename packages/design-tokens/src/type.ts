/** Set in the system font. Sizes and line heights are in points. */
export const typeScale = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  dialog: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  lead: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  row: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  body: { fontSize: 13, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TypeRole = keyof typeof typeScale;
