import { type EarningsLine, formatMoney, shortDate } from '@agent-deal/shared'
import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, Touchable, useCardStyles } from '@/components/ui'
import { spacing } from '@/constants'

export const EarningsRow = memo(function EarningsRow({ line }: { line: EarningsLine }) {
  const { deal, date, terms } = line
  const isClosed = deal.stage === 'closed'
  const needsPrice = deal.contractPrice === null
  const amounts: [string, number][] = [
    ['Gross', line.gross],
    [`${terms.splitPct}% split`, line.agentShare],
    ['Fees', line.fees],
    ['Net', line.net],
  ]
  return (
    <Touchable
      style={[useCardStyles().card, styles.row]}
      onPress={() => router.navigate(`/deals/${deal.id}${needsPrice ? '/edit' : ''}`)}
    >
      <Text variant="subheading">{deal.address}</Text>
      <Text variant="small" tone="secondary">
        {date ? `${isClosed ? 'Closed' : 'Closing'} ${shortDate(date)}` : 'No closing date'}
      </Text>
      {needsPrice ? (
        <Text variant="smallStrong" tone="warning">
          Add the contract price to count this deal.
        </Text>
      ) : (
        <View style={styles.amounts}>
          {amounts.map(([label, amount]) => (
            <View key={label} style={styles.amount}>
              <Text variant="caption">{label}</Text>
              <Text
                variant="figureSmall"
                tone={label === 'Net' ? (isClosed ? 'success' : 'heading') : 'secondary'}
              >
                {formatMoney(amount)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { gap: 2, marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 12 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  amount: { flexGrow: 1, minWidth: '20%' },
})
