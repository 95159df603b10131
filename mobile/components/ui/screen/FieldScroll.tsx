import { useEffect, useRef } from 'react'
import { Platform, ScrollView, type ScrollViewProps, TextInput } from 'react-native'
import { spacing } from '@/constants'

interface FieldScrollProps extends ScrollViewProps {
  /** Scrolls to the top whenever this changes. */
  topKey?: string
}

/** Scrolls the focused field back into view when the keyboard takes part of its height. */
export function FieldScroll({ topKey, ...props }: FieldScrollProps) {
  const scroll = useRef<ScrollView>(null)
  const offset = useRef(0)
  const shownKey = useRef(topKey)

  useEffect(() => {
    if (shownKey.current !== topKey) scroll.current?.scrollTo({ y: 0, animated: false })
    shownKey.current = topKey
  }, [topKey])

  function revealFocusedField() {
    const field = TextInput.State.currentlyFocusedInput()
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + spacing.xl - (top + height)
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden })
      })
    })
  }

  // A browser does this itself.
  const phoneProps: ScrollViewProps | false = Platform.OS !== 'web' && {
    onLayout: revealFocusedField,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    scrollEventThrottle: 32,
    keyboardDismissMode: 'interactive',
  }
  return <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...phoneProps} {...props} />
}
