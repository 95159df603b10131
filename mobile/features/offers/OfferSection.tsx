import { type DealFile, findRow, rankOffers, showsOffers } from '@agent-deal/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Section, Text } from '@/components/ui'
import { spacing } from '@/constants'
import { useNow } from '@/hooks'
import { CounterSheet } from './CounterSheet'
import { OfferCard } from './OfferCard'

export function OfferSection({ file }: { file: DealFile }) {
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
}

function RankedOffers({ file, onCounter }: { file: DealFile; onCounter: (id: string) => void }) {
  return (
    <View style={styles.cards}>
      {rankOffers(file.offers, useNow()).map(({ offer, status }) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          status={status}
          stage={file.deal.stage}
          counters={file.counters}
          onCounter={onCounter}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } })
