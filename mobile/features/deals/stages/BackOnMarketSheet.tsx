import { lostWithContract, stageThenFields, tasksToReopen, tickTask } from '@agent-deal/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Notice, Text } from '@/components/ui'
import { spacing } from '@/constants'
import { useToday } from '@/hooks'
import { StageSheetFrame, TaskSwitch } from './StageSheetFrame'
import { type StageSheetProps, useStageSave } from './useStageSave'

export function BackOnMarketSheet(props: StageSheetProps) {
  const { seen, edited, fields, save, ...status } = useStageSave(props)
  const [reopening, setReopening] = useState(true)
  const losses = lostWithContract(edited, useToday())
  const tasks = tasksToReopen(edited)
  const reopened = reopening ? tasks.map((task) => tickTask(task, edited.deal, false)) : []
  return (
    <StageSheetFrame
      {...status}
      title="Put it back on the market?"
      address={edited.deal.address}
      confirmLabel="Back on market"
      onConfirm={() => save([...stageThenFields(seen, 'listing', fields), ...reopened])}
      onClose={props.onClose}
    >
      <View style={styles.losses}>
        <Text>It returns to Listings and keeps its tasks.{losses.length > 0 && ' These go:'}</Text>
        {losses.map((loss) => (
          <View key={loss} style={styles.loss}>
            <Icon name="x" size={16} tone="danger" />
            <Text variant="small" style={styles.words}>
              {loss}
            </Text>
          </View>
        ))}
      </View>
      <TaskSwitch
        label={(count) => `Reopen ${count} for the next buyer`}
        tasks={tasks}
        value={reopening}
        onChange={setReopening}
      />
      {seen.deal.stage !== 'withdrawn' && (
        <Notice message="Representing the buyer? Withdraw instead." />
      )}
    </StageSheetFrame>
  )
}

const styles = StyleSheet.create({
  losses: { gap: spacing.xs },
  loss: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
})
