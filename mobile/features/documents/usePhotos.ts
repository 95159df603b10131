import { useEffect, useRef, useState } from 'react'
import { forgetPhotos } from '@/services/device/pageFiles'
import { uploads } from '@/stores'

export type Photos = ReturnType<typeof usePhotos>

/** The pages photographed so far, which are not filed yet. */
export function usePhotos() {
  const [{ uris, nextIndex }, setDraft] = useState({ uris: [] as string[], nextIndex: 0 })
  const everTaken = useRef<string[]>([])
  const forgetAll = () => forgetPhotos(everTaken.current.splice(0))

  useEffect(() => uploads.noteUnsaved(uris.length), [uris.length])
  useEffect(() => forgetAll, [])

  return {
    uris,
    /** Where the next photo goes: the end, or the place of a page that is being retaken. */
    nextIndex,
    add(uri: string) {
      everTaken.current.push(uri)
      setDraft(({ uris: before, nextIndex: place }) => ({
        uris: [...before.slice(0, place), uri, ...before.slice(place)],
        nextIndex: before.length + 1,
      }))
    },
    retake(index: number) {
      setDraft({ uris: uris.filter((_, each) => each !== index), nextIndex: index })
    },
    clear() {
      setDraft({ uris: [], nextIndex: 0 })
      forgetAll()
    },
  }
}
