import {
  type Deal,
  localDateTime,
  type LockboxCode,
  lockboxMessage,
  validityAt,
  validityLabel,
} from '@agent-deal/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton, showToast, Text, Touchable } from '@/components/ui'
import { sizes, spacing } from '@/constants'
import { showFailure } from '@/features/saving'
import { useNow } from '@/hooks'
import { shareText } from '@/services/device/share'
import { records } from '@/stores'
import { useLockboxActions } from './useLockbox'
import { useRevealed } from './useRevealed'

const MASK = '••••••'
const WHY_HIDDEN = { expired: 'Expired', upcoming: 'Not valid yet' }
const NOT_VALID = "This code isn't valid right now."
const UNREADABLE = "The server can't read this code any more. Edit it and enter the digits again."

interface CodeRowProps {
  deal: Deal
  code: LockboxCode
  onEdit: () => void
}

export function CodeRow({ deal, code, onEdit }: CodeRowProps) {
  const now = useNow()
  const validity = validityAt(code, now)
  const { readAfresh, put } = useLockboxActions(deal.id)
  const [revealed, reveal] = useRevealed()
  const [sharing, setSharing] = useState(false)
  const shown = revealed === null || validity === 'valid' ? revealed : WHY_HIDDEN[validity]

  async function validCode() {
    const fresh = await readAfresh(code.id)
    if (!fresh?.code) throw new Error(fresh?.unreadable ? UNREADABLE : NOT_VALID)
    return { ...fresh, code: fresh.code }
  }

  async function toggle() {
    if (revealed !== null) return reveal(null)
    reveal(validity === 'valid' ? (await validCode()).code : WHY_HIDDEN[validity])
  }

  async function share() {
    const outcome = await shareText(lockboxMessage(deal, await validCode()))
    if (outcome === 'dismissed') return
    if (outcome === 'copied') showToast({ message: 'Lockbox details copied' })
    await put(code.id, { lastSharedAt: records.stamp() }).catch(() =>
      showToast({ message: "The code was shared, but the time of sharing wasn't saved." }),
    )
  }

  function shareOnce() {
    setSharing(true)
    void share()
      .catch(showFailure)
      .finally(() => setSharing(false))
  }

  return (
    <View role="group" aria-label={code.locationNote || 'Lockbox code'} style={styles.row}>
      <View style={styles.controls}>
        <Touchable
          aria-label={shown === null ? 'Reveal code' : `${shown}, hide code`}
          style={styles.code}
          onPress={() => toggle().catch(showFailure)}
        >
          <Text variant="figure" style={styles.digits} aria-live="polite">
            {shown ?? MASK}
          </Text>
        </Touchable>
        <IconButton
          icon="share"
          tone="accent"
          label="Share code"
          disabled={validity !== 'valid' || sharing}
          onPress={shareOnce}
        />
        <IconButton icon="pencil" tone="secondary" label="Edit code" onPress={onEdit} />
      </View>
      {code.locationNote !== '' && <Text variant="small">{code.locationNote}</Text>}
      <Text variant="small" tone={validity === 'expired' ? 'danger' : 'secondary'}>
        {validityLabel(code, now)}
      </Text>
      {code.lastSharedAt !== null && (
        <Text variant="small" tone="secondary">
          Last shared {localDateTime(code.lastSharedAt)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: 12,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  code: { flex: 1, justifyContent: 'center', minHeight: sizes.touch },
  digits: { letterSpacing: 2 },
})
