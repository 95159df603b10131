import { countOf } from '@agent-deal/shared'
import { type Href, useIsFocused } from 'expo-router'
import { type PropsWithChildren, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { confirm, goBack, IconButton, Screen, showToast, useLeaveGuard } from '@/components/ui'
import { spacing } from '@/constants'
import { uploads } from '@/stores'
import { CameraAccess } from './CameraAccess'
import { FileToDealSheet } from './FileToDealSheet'
import { PageCamera } from './PageCamera'
import { UnfiledPages } from './UnfiledPages'
import { type Photos, usePhotos } from './usePhotos'

const confirmDiscardPages = () =>
  confirm({
    title: 'Discard these pages?',
    message: "They haven't been filed to a deal.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep them',
    destructive: true,
  })

interface CaptureProps extends PropsWithChildren {
  photos: Photos
  openedFromId?: string
  onFiled: () => void
}

function Capture({ photos, openedFromId, onFiled, children }: CaptureProps) {
  const focused = useIsFocused()
  const [filing, setFiling] = useState(false)
  return (
    <View style={styles.capture}>
      {children}
      <CameraAccess>
        <PageCamera photos={photos} active={focused && !filing} onNext={() => setFiling(true)} />
      </CameraAccess>
      {filing && (
        <FileToDealSheet
          pageCount={photos.uris.length}
          openedFromId={openedFromId}
          save={(choice) => uploads.file(photos.uris, choice)}
          onFiled={onFiled}
          onClose={() => setFiling(false)}
        />
      )}
    </View>
  )
}

/** Changing tabs loses nothing: the pages wait here, and the agent is told so. */
export function CaptureTab() {
  const photos = usePhotos()
  const focused = useIsFocused()
  const count = photos.uris.length
  useLeaveGuard(count > 0, confirmDiscardPages)

  useEffect(() => {
    if (focused || count === 0) return
    return showToast({ message: `Not filed yet: ${countOf(count, 'page')}, waiting in Capture.` })
  }, [focused, count])

  async function discard() {
    if (await confirmDiscardPages()) photos.clear()
  }

  return (
    <Screen
      title="Capture"
      scroll={false}
      actions={count > 0 && <IconButton icon="trash" label="Discard pages" onPress={discard} />}
    >
      <Capture photos={photos} onFiled={() => photos.clear()}>
        {count === 0 && <UnfiledPages />}
      </Capture>
    </Screen>
  )
}

/** Not tied to its deal: if that is deleted meanwhile, the pages can still go to another. */
export function CaptureForDealScreen({ dealId }: { dealId: string }) {
  const photos = usePhotos()
  const allowLeaving = useLeaveGuard(photos.uris.length > 0, confirmDiscardPages)
  const back: Href = `/deals/${dealId}`

  function leave() {
    allowLeaving()
    goBack(back)
  }

  return (
    <Screen title="Capture" back={back} scroll={false}>
      <Capture photos={photos} openedFromId={dealId} onFiled={leave} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  capture: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
})
