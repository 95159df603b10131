import { View } from 'react-native'
import { Button, Card, Notice, Sheet, TapShield, Text } from '@/components/ui'
import { showFailure } from '@/features/saving'
import { records, type RefusedChange, useRecords } from '@/stores'
import { describeEdit } from './describeEdit'

export function RefusedChangesSheet({ onClose }: { onClose: () => void }) {
  const refused = useRecords((state) => state.refused)
  return (
    <Sheet title="Changes that weren't saved" onClose={onClose}>
      {refused.map((change) => (
        <RefusedCard key={change.id} change={change} />
      ))}
      <TapShield key={refused.length} />
    </Sheet>
  )
}

function RefusedCard({ change }: { change: RefusedChange }) {
  const dismiss = () => records.dismissRefused(change.id).catch(showFailure)
  return (
    <Card>
      <Notice tone="warning" message={change.message} />
      {change.edits.map((edit) => {
        const { title, typed } = describeEdit(edit)
        return (
          <View key={edit.id}>
            <Text variant="strong">{title}</Text>
            {typed.length > 0 && (
              <Text variant="small" selectable>
                {typed.join('\n')}
              </Text>
            )}
          </View>
        )
      })}
      <Button label="Dismiss" variant="secondary" small onPress={dismiss} />
    </Card>
  )
}
