import type * as Phone from './share'

/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export const shareText: typeof Phone.shareText = async (text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text)
    return 'copied'
  }
  try {
    await navigator.share({ text })
    return 'shared'
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed'
    throw error
  }
}
