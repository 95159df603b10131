import { CameraView } from 'expo-camera'
import { type Ref, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { ErrorState } from '@/components/ui'

/** Keeps small print sharp at a size that a weak signal can carry. */
const JPEG_QUALITY = 0.7
const WARM_UP = { tries: 30, pauseMs: 100 }

export interface ViewfinderHandle {
  /** Resolves with the photo's address. */
  takePhoto(): Promise<string>
}

/** A browser's camera reports that it is ready a moment before it has a frame to give. */
async function photograph(camera: CameraView | null, triesLeft = WARM_UP.tries): Promise<string> {
  try {
    const photo = await camera?.takePictureAsync({ quality: JPEG_QUALITY, imageType: 'jpg' })
    if (photo) return photo.uri
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_CAMERA_NOT_READY' && triesLeft > 0) {
      await new Promise((resolve) => setTimeout(resolve, WARM_UP.pauseMs))
      return photograph(camera, triesLeft - 1)
    }
  }
  throw new Error("The photo wasn't taken. Check that this device has free space, and try again.")
}

interface ViewfinderProps {
  ref: Ref<ViewfinderHandle | null>
}

/** The camera runs for as long as this is mounted. Its handle is null until it can take a photo. */
export function Viewfinder({ ref }: ViewfinderProps) {
  const camera = useRef<CameraView>(null)
  const [ready, setReady] = useState(false)
  const [failed, setFailed] = useState(false)

  useImperativeHandle<ViewfinderHandle | null, ViewfinderHandle | null>(
    ref,
    () => (ready && !failed ? { takePhoto: () => photograph(camera.current) } : null),
    [ready, failed],
  )

  if (failed) {
    const retry = () => {
      setReady(false)
      setFailed(false)
    }
    const message = 'Close any other app that is using it.'
    return <ErrorState title="The camera didn't start" message={message} onRetry={retry} />
  }
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => setReady(true)}
      onMountError={() => setFailed(true)}
    />
  )
}
