import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Raleway_700Bold
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  strong: 'Inter_600SemiBold',
  heading: 'Raleway_700Bold'
} satisfies Record<string, keyof typeof fontAssets>;

const headingFont: TextStyle = { fontFamily: fontFamilies.heading, fontVariant: ['lining-nums'] };

export const textStyles = {
  display: { ...headingFont, fontSize: 28, lineHeight: 34 },
  title: { ...headingFont, fontSize: 22, lineHeight: 28 },
  heading: { ...headingFont, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.strong, fontSize: 15, lineHeight: 22 },
  bodyItalic: { fontFamily: fontFamilies.italic, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 13, lineHeight: 18 },
  captionItalic: { fontFamily: fontFamilies.italic, fontSize: 13, lineHeight: 18 }
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
