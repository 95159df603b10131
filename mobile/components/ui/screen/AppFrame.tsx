import { useFonts } from 'expo-font'
import { DarkTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type PropsWithChildren, useMemo } from 'react'
import { KeyboardAvoidingView, Platform, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fontFiles } from '@/constants'
import { DialogHost } from '../overlay/DialogHost'
import { ToastHost } from '../overlay/ToastHost'
import { SystemScheme, themed, useColors, useScheme } from '../theme'

/** What every screen stands in: theme, fonts, safe area, room for the keyboard, toasts, dialogs. */
export function AppFrame({ children }: PropsWithChildren) {
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  // A browser swaps the fonts in as they arrive; a phone has them at hand.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null
  return (
    <SystemScheme>
      <ThemedFrame>{children}</ThemedFrame>
    </SystemScheme>
  )
}

function ThemedFrame({ children }: PropsWithChildren) {
  const styles = useStyles()
  const colors = useColors()
  const dark = useScheme() === 'dark'
  const { top, left, right } = useSafeAreaInsets()
  const navigationTheme = useMemo(() => {
    const { accent, canvas, card, heading, border, danger } = colors
    return {
      ...DarkTheme,
      dark,
      colors: {
        primary: accent,
        background: canvas,
        card,
        text: heading,
        border,
        notification: danger,
      },
    }
  }, [colors, dark])

  return (
    <GestureHandlerRootView style={styles.canvas}>
      <StatusBar style="auto" />
      {/* Android draws edge to edge, so it no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <View role="main" style={styles.fill}>
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
      <DialogHost />
    </GestureHandlerRootView>
  )
}

const useStyles = themed((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
}))
