import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold'
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold'
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular'
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold'
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold'
import { Platform, type TextStyle } from 'react-native'

export const fontFiles = {
  DMSans_600SemiBold,
  DMSans_700Bold,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
  SpaceMono_700Bold,
}

// A browser draws before the fonts arrive, and would otherwise fall back to a serif.
const family = (name: keyof typeof fontFiles) =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name

export const fonts = {
  heading: family('DMSans_700Bold'),
  subheading: family('DMSans_600SemiBold'),
  body: family('SourceSans3_400Regular'),
  strong: family('SourceSans3_600SemiBold'),
  figure: family('SpaceMono_700Bold'),
}

export const typography = {
  hero: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.subheading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.heading,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figureLarge: { fontFamily: fonts.figure, fontSize: 28, lineHeight: 36 },
  figureMedium: { fontFamily: fonts.figure, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: fonts.figure, fontSize: 16, lineHeight: 22 },
  figureSmall: { fontFamily: fonts.figure, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
