import {
  type DealFile,
  findRow,
  type Offer,
  type OfferAction,
  rankOffers,
  showsOffers,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { memo, useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Section, TapShield, Text } from '@/components/ui'
import { spacing } from '@/constants'
import { whenSame } from '@/features/saving'
import { useNow, useToday } from '@/hooks'
import { answerOffer } from './answerOffer'
import { CounterSheet } from './CounterSheet'
import { OfferCard } from './OfferCard'

export const OfferSection = memo(
  function OfferSection({ file }: { file: DealFile }) {
    const [counteringId, setCounteringId] = useState<string | null>(null)
    if (!showsOffers(file)) return null
    const countering = counteringId && findRow(file, 'offers', counteringId)
    const add = () => router.navigate(`/deals/${file.id}/offers/new`)
    return (
      <Section title="Offers" action={{ label: '+ Offer', onPress: add }}>
        {file.offers.length > 0 ? (
          <RankedOffers file={file} onCounter={setCounteringId} />
        ) : (
          <Card>
            <Text tone="secondary">No offers yet. The best one will show first.</Text>
          </Card>
        )}
        {!!countering && (
          <CounterSheet file={file} offer={countering} onClose={() => setCounteringId(null)} />
        )}
      </Section>
    )
  },
  whenSame('deal', 'offers', 'counters'),
)

function RankedOffers({ file, onCounter }: { file: DealFile; onCounter: (id: string) => void }) {
  const today = useToday()
  const ranked = rankOffers(file.offers, useNow())
  const act = useCallback(
    (action: OfferAction, offer: Offer) => {
      if (action === 'counter') onCounter(offer.id)
      else answerOffer(action, offer, today)
    },
    [onCounter, today],
  )
  return (
    <View style={styles.cards}>
      {ranked.map(({ offer, status }) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          status={status}
          stage={file.deal.stage}
          counters={file.counters}
          onAction={act}
        />
      ))}
      <TapShield key={ranked.map(({ offer, status }) => offer.id + status).join()} />
    </View>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } })
