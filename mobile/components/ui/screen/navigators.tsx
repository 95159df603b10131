import type { BottomTabNavigationOptions } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fonts } from '@/constants'
import { Icon, type IconName } from '../Icon'
import { useColors } from '../theme'
import { PauseWhenHidden } from './PauseWhenHidden'

const TAB_BAR_HEIGHT = 58

const screenLayout = ({ children }: { children: ReactElement }) =>
  Platform.OS === 'web' ? <PauseWhenHidden>{children}</PauseWhenHidden> : children

/** Screens draw their own header. */
const commonOptions = { headerShown: false, freezeOnBlur: true }

// A list that renders while the browser's stack hides it measures every row as 0 and goes blank.
// Under a transparent screen the stack hides nothing, which leaves that to `PauseWhenHidden`.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card'

/** For every `Stack`. */
export const stackProps = {
  screenLayout,
  screenOptions: { ...commonOptions, presentation },
} as const

export function useTabsProps() {
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  const screenOptions: BottomTabNavigationOptions = {
    ...commonOptions,
    tabBarHideOnKeyboard: true,
    // Five labels share one line, so they can't grow. iOS shows one enlarged on a long press.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarInactiveTintColor: colors.secondary,
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
    tabBarLabelStyle: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
    tabBarBadgeStyle: { fontFamily: fonts.strong, color: colors.onFill },
  }
  return { screenLayout, screenOptions }
}

export function tabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={22} tone={focused ? 'accent' : 'secondary'} />
    ),
  }
}
