/** Rubik sets Hebrew, prices and what people wrote. Figtree, which has neither Hebrew nor ₪, sets the rest. */
export const faces = {
  rubik: {
    regular: 'Rubik_400Regular',
    medium: 'Rubik_500Medium',
    bold: 'Rubik_600SemiBold',
    heavy: 'Rubik_700Bold',
  },
  figtree: {
    regular: 'Figtree_400Regular',
    medium: 'Figtree_600SemiBold',
    bold: 'Figtree_700Bold',
    heavy: 'Figtree_800ExtraBold',
  },
} as const;

export type Weight = keyof typeof faces.rubik;

export const sizes = {
  giant: { fontSize: 58, lineHeight: 64, weight: 'heavy' },
  large: { fontSize: 30, lineHeight: 36, weight: 'heavy' },
  title: { fontSize: 28, lineHeight: 34, weight: 'bold' },
  heading: { fontSize: 21, lineHeight: 27, weight: 'bold' },
  strong: { fontSize: 17, lineHeight: 23, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular' },
  control: { fontSize: 15, lineHeight: 20, weight: 'medium' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  tiny: { fontSize: 12, lineHeight: 16, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;

export type TextSize = keyof typeof sizes;
