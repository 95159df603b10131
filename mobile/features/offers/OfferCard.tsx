import {
  awaitsAnswer,
  buyerName,
  contingencyCount,
  type Counter,
  FINANCING_LABELS,
  formatMoney,
  isBackup,
  latestCounter,
  localDateTime,
  netToSeller,
  type Offer,
  OFFER_STATUS_LABELS,
  type OfferAction,
  offerActions,
  type OfferStatus,
  shortDate,
  type Stage,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Card, Chip, type ChipTone, Text, Touchable } from '@/components/ui'
import { spacing } from '@/constants'
import { useToday } from '@/hooks'

const STATUS_TONES: Partial<Record<OfferStatus, ChipTone>> = {
  pending: 'accent',
  countered: 'warning',
  accepted: 'success',
}

const ACTION_LABELS = { accept: 'Accept', counter: 'Counter', decline: 'Decline', reopen: 'Reopen' }

interface OfferCardProps {
  offer: Offer
  status: OfferStatus
  stage: Stage
  counters: readonly Counter[]
  onAction: (action: OfferAction, offer: Offer) => void
}

const dotted = (parts: (string | null)[]) => parts.filter(Boolean).join(' · ')

export const OfferCard = memo(function OfferCard(props: OfferCardProps) {
  const { offer, status, stage, counters, onAction } = props
  const today = useToday()
  const counter = latestCounter(counters, offer.id)
  const actions = offerActions(stage, status)
  const closing = (date: string | null) => date && `Close ${shortDate(date, today)}`
  const showsExpiry = awaitsAnswer(status) || status === 'expired'

  return (
    <Card flush role="group" aria-label={`Offer from ${buyerName(offer)}`}>
      <Touchable
        style={styles.terms}
        onPress={() => router.navigate(`/deals/${offer.dealId}/offers/${offer.id}`)}
      >
        <View style={styles.line}>
          <Text variant="subheading" style={styles.grow}>
            {buyerName(offer)}
          </Text>
          {isBackup(stage, status) && <Chip label="Backup" />}
          <Chip label={OFFER_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        </View>
        <View style={styles.line}>
          <Text variant="figure">{formatMoney(offer.price)}</Text>
          <Text variant="small">Net to seller {formatMoney(netToSeller(offer))}</Text>
        </View>
        <Text variant="small" tone="secondary">
          {dotted([
            FINANCING_LABELS[offer.financing],
            contingencyCount(offer),
            closing(offer.proposedCloseOn),
          ])}
        </Text>
        {showsExpiry && offer.expiresAt !== null && (
          <Text variant="small" tone="secondary">
            {status === 'expired' ? 'Expired' : 'Expires'} {localDateTime(offer.expiresAt)}
          </Text>
        )}
        {counter && (
          <Text variant="smallStrong">
            {dotted([`Countered at ${formatMoney(counter.price)}`, closing(counter.closeOn)])}
          </Text>
        )}
        {!!counter?.note && <Text variant="small">{counter.note}</Text>}
      </Touchable>
      {actions.length > 0 && (
        <View style={[styles.line, styles.actions]}>
          {actions.map((action) => (
            <Button
              key={action}
              small
              variant={action === 'accept' ? 'primary' : 'secondary'}
              style={[styles.action, action === 'accept' && counter && styles.wholeLine]}
              label={
                action === 'accept' && counter
                  ? `Accept at ${formatMoney(counter.price)}`
                  : ACTION_LABELS[action]
              }
              onPress={() => onAction(action, offer)}
            />
          ))}
        </View>
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  terms: { gap: spacing.xs, padding: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  actions: { rowGap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  action: { flexGrow: 1, paddingHorizontal: 12 },
  wholeLine: { flexBasis: '100%' },
})
