import { type PropsWithChildren, useLayoutEffect } from 'react'
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

interface LayerProps extends PropsWithChildren {
  label: string
  /** Android's back button, the Escape key, or VoiceOver's escape gesture. */
  onRequestClose: () => void
}

/**
 * Covers the whole window. iOS drops a `Modal` that is presented while another is up or leaving,
 * so there this is a plain view on the window, and any number of them stack. It can lie over
 * the system's own sheets too, so hide it before opening one.
 */
export function Layer({ label, onRequestClose, children }: LayerProps) {
  // A keyboard that is already up would cover it: a sheet makes room only for one that it saw open.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss()
  }, [])

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onRequestClose}>
          {children}
        </View>
      </FullWindowOverlay>
    )
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  )
}
