// Android drops a custom font that is given `fontWeight`, so each weight is its own family.
export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

function createTypeStyle(
  family: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TypeStyle {
  return { fontFamily: fontFamilies[family], fontSize, lineHeight, letterSpacing };
}

/** Line heights clear stacked Vietnamese diacritics. */
export const typography = {
  figure: createTypeStyle('extraBold', 52, 62, -2),
  tabTitle: createTypeStyle('extraBold', 32, 42, -1),
  heroTitle: createTypeStyle('extraBold', 26, 35, -0.6),
  title: createTypeStyle('extraBold', 22, 30, -0.4),
  narrowTitle: createTypeStyle('extraBold', 18, 25, -0.3),
  section: createTypeStyle('extraBold', 17, 24, -0.2),
  rowTitle: createTypeStyle('bold', 15, 21),
  input: createTypeStyle('semiBold', 15, 21),
  body: createTypeStyle('regular', 14, 21),
  label: createTypeStyle('bold', 14, 20),
  detail: createTypeStyle('regular', 13, 19),
  eyebrow: createTypeStyle('semiBold', 13, 19),
  caption: createTypeStyle('semiBold', 12, 17),
  chip: createTypeStyle('bold', 12, 17),
  groupLabel: createTypeStyle('extraBold', 12, 18, 0.6),
  tabLabel: createTypeStyle('semiBold', 11, 16),
  clock: createTypeStyle('monoBold', 44, 54, -2),
  largeTime: createTypeStyle('monoBold', 22, 30, -0.5),
  timeLabel: createTypeStyle('monoBold', 14, 20),
  time: createTypeStyle('mono', 13, 19),
};

export type TextVariant = keyof typeof typography;

/** Rows of tiles wrap from `large`. WCAG asks for 200%, while iOS goes on to 357%. */
export const fontScales = { large: 1.3, maximum: 2 } as const;
