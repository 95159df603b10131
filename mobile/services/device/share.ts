import { Share } from 'react-native'

export type ShareOutcome = 'shared' | 'copied' | 'dismissed'

/** Opens the share sheet. Android does not tell when it was dismissed, so there it is `shared`. */
export async function shareText(text: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: text })
  return action === Share.dismissedAction ? 'dismissed' : 'shared'
}
