import { type PropsWithChildren, useLayoutEffect, useState } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { spacing } from '@/constants'
import { Icon } from './Icon'
import { themed } from './theme'
import { SwipeContext } from './Touchable'

const DELETE_DISTANCE = 96

function createSwipe(setUncovered: (uncovered: boolean) => void) {
  const offset = new Animated.Value(0)
  let swiping = false
  let onDelete = () => {}
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => {
      swiping = true
      setUncovered(true)
    })
    .onUpdate(({ translationX }) => offset.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, finished) => {
      offset.setValue(0)
      setUncovered(false)
      // The click that ends a mouse swipe comes straight after this.
      setTimeout(() => (swiping = false))
      if (finished && translationX <= -DELETE_DISTANCE) onDelete()
    })
  return {
    gesture,
    slide: { transform: [{ translateX: offset }] },
    isSwiping: () => swiping,
    setOnDelete: (handler: () => void) => void (onDelete = handler),
  }
}

/** Swiping left deletes. Not everyone can swipe, so the row needs another way to delete too. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete: () => void }>) {
  const styles = useStyles()
  const [uncovered, setUncovered] = useState(false)
  const [swipe] = useState(() => createSwipe(setUncovered))
  useLayoutEffect(() => swipe.setOnDelete(onDelete), [swipe, onDelete])
  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        {uncovered && (
          <View style={[StyleSheet.absoluteFill, styles.behind]}>
            <Icon name="trash" tone="onFill" />
          </View>
        )}
        <Animated.View style={[styles.row, swipe.slide]}>
          <SwipeContext value={swipe.isSwiping}>{children}</SwipeContext>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const useStyles = themed((colors) => ({
  frame: { overflow: 'hidden' },
  row: { backgroundColor: colors.card },
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.lg,
    backgroundColor: colors.danger,
  },
}))
