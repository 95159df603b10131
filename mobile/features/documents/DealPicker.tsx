import { type DealFile, dealsToFileTo, STAGE_LABELS } from '@agent-deal/shared'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Card, Divider, Icon, Input, ListRow, Text } from '@/components/ui'

/** The rest are found by typing, so ten years of deals cost no more than one. */
const MOST_ROWS = 5

interface DealPickerProps {
  files: readonly DealFile[]
  suggestedId: string | undefined
  chosen: DealFile | undefined
  onPick: (dealId: string) => void
}

export function DealPicker({ files, suggestedId, chosen, onPick }: DealPickerProps) {
  const [query, setQuery] = useState('')
  const found = useMemo(() => dealsToFileTo(files, query, suggestedId), [files, query, suggestedId])
  const first = found.slice(0, MOST_ROWS)
  // The deal that Save will use is always in sight.
  const rows = chosen && !first.includes(chosen) ? [chosen, ...first] : first

  return (
    <>
      {files.length > MOST_ROWS && (
        <Input
          label="Search deals"
          placeholder="Search deals"
          icon="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Card flush role="radiogroup" aria-label="Deal">
        {rows.map(({ id, deal }, index) => (
          <View key={id}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={id === chosen?.id}
              title={deal.address}
              subtitle={[id === suggestedId && 'Suggested', STAGE_LABELS[deal.stage], deal.city]
                .filter(Boolean)
                .join(' · ')}
              tone={id === chosen?.id ? 'accent' : undefined}
              trailing={id === chosen?.id && <Icon name="circleCheck" tone="accent" />}
              onPress={() => onPick(id)}
            />
          </View>
        ))}
      </Card>
      {found.length === 0 && (
        <Text variant="small" tone="secondary">
          No deal matches that search.
        </Text>
      )}
    </>
  )
}
