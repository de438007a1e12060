// Each name is both the file name (Android) and the PostScript name (iOS).
export const fonts = {
  medium: 'Mulish-Medium',
  bold: 'Mulish-Bold',
  extraBold: 'Mulish-ExtraBold',
};

export const textVariants = {
  activeCount: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 54 },
  count: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
  sheetTitle: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26 },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 23 },
  button: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 20 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
};
