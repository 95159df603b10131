import { createContext, type PropsWithChildren, use } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { type Colors, palettes, type Scheme } from '@/constants'

const SchemeContext = createContext<Scheme>('dark')

export function SystemScheme({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark'
  return <SchemeContext value={scheme}>{children}</SchemeContext>
}

export const useScheme = () => use(SchemeContext)

export const useColors = () => palettes[useScheme()]

/** Makes a hook for styles that use colours. Each theme's sheet is built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {}
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create<Styles>(build(palettes[scheme])))
  return function useStyles(): Styles {
    return sheetFor(useScheme())
  }
}
