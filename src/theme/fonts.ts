/** PostScript names, which iOS reads from the font and Android from the file name. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 42},
  headline: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 34},
  title: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28},
  header: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  message: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 25},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21},
  control: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 21},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
} as const;

export type TextVariant = keyof typeof typography;
