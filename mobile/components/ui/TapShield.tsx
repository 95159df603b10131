import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants'

const DOUBLE_TAP_MS = 300

/**
 * Covers its parent for a moment, so that the second half of a double tap can't press what the
 * first half brought under the thumb. Render it last; a new `key` raises it again.
 */
export function TapShield({ checkboxesOnly }: { checkboxesOnly?: boolean }) {
  const [raised, setRaised] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  return raised && <View style={checkboxesOnly ? styles.checkboxes : StyleSheet.absoluteFill} />
}

const styles = StyleSheet.create({
  checkboxes: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.lg + sizes.touch },
})
