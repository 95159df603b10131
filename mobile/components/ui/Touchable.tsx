import { createContext, type KeyboardEvent, use } from 'react'
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
}

/** Tells whether a swipe is under way around this control: a mouse ends one with a click. */
export const SwipeContext = createContext<() => boolean>(() => false)

/** The base of everything that can be tapped. It dims while pressed. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  const isSwiping = use(SwipeContext)
  const browserProps = Platform.OS === 'web' && {
    delayPressIn: 0,
    // The browser build presses only buttons with the space bar.
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button' || event.target !== event.currentTarget) return
      event.preventDefault()
      if (!props.disabled) onPress()
    },
  }
  return (
    <Pressable
      {...props}
      {...browserProps}
      role={role}
      onPress={() => isSwiping() || onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } })
