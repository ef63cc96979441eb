import { StyleSheet } from 'react-native';

export const fontFamily = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const textStyles = StyleSheet.create({
  display: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 40 },
  titleLarge: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 28 },
  titleSmall: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 25 },
  heading: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 22 },
  reading: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 25 },
  message: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  messageStrong: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 19 },
  footnote: { fontFamily: fontFamily.medium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;
