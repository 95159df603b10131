import { useIsFocused, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useRef } from 'react'
import { holdPageExit } from '@/services/device/pageExit'
import { confirmDiscard } from '../overlay/dialogs'

const ifAgreed = (ask: typeof confirmDiscard, leave: () => void) =>
  void ask().then((agreed) => agreed && leave())

/**
 * Asks before a changed form is left, whichever way. After a save or a delete, call the returned
 * function and then navigate: `allowLeaving(); goBack()`.
 */
export function useLeaveGuard(isDirty: boolean, ask = confirmDiscard): () => void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const allowed = useRef(false)
  const releasePage = useRef(() => {})

  function allowLeaving() {
    allowed.current = true
    releasePage.current()
  }

  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => {
      allowLeaving()
      navigation.dispatch(data.action)
    }
    if (allowed.current) leave()
    else ifAgreed(ask, leave)
  })

  useEffect(() => {
    if (!isDirty || !isFocused || allowed.current) return
    releasePage.current = holdPageExit((proceed) =>
      ifAgreed(ask, () => {
        allowed.current = true
        proceed()
      }),
    )
    return releasePage.current
  }, [isDirty, isFocused, ask])

  return allowLeaving
}
