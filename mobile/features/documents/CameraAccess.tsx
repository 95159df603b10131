import { useCameraPermissions } from 'expo-camera'
import { type PropsWithChildren, useEffect } from 'react'
import { AppState, ScrollView } from 'react-native'
import { EmptyState, LoadingState } from '@/components/ui'
import { showFailure } from '@/features/saving'
import { canOpenSystemSettings, openSystemSettings } from '@/services/device/systemSettings'

/** Asks for the camera, and shows its children once that is allowed. */
export function CameraAccess({ children }: PropsWithChildren) {
  const [permission, ask, check] = useCameraPermissions({ request: true })
  const refused = permission?.granted === false

  // Nothing tells the app that the setting changed while it was away.
  useEffect(() => {
    if (!refused || !canOpenSystemSettings) return
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check()
    })
    return () => watch.remove()
  }, [refused, check])

  if (!permission) return <LoadingState label="Opening the camera" />
  if (permission.granted) return children

  const remedy = canOpenSystemSettings
    ? {
        message: 'Allow the camera in Settings to photograph documents.',
        action: { label: 'Open settings', onPress: () => openSystemSettings().catch(showFailure) },
      }
    : {
        message:
          "Allow the camera in your browser's settings for this site, and check that this device has one.",
        action: { label: 'Try again', onPress: ask },
      }
  return (
    <ScrollView>
      <EmptyState icon="camera" tone="warning" title="Camera access is off" {...remedy} />
    </ScrollView>
  )
}
