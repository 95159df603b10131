import { stageThenFields } from '@agent-deal/shared'
import { Text } from '@/components/ui'
import { StageSheetFrame } from './StageSheetFrame'
import { type StageSheetProps, useStageSave } from './useStageSave'
import { useWrapUp } from './useWrapUp'

export function WithdrawSheet(props: StageSheetProps) {
  const { seen, edited, fields, save, ...status } = useStageSave(props)
  const wrapUp = useWrapUp(edited)
  return (
    <StageSheetFrame
      {...status}
      title="Withdraw this deal?"
      address={edited.deal.address}
      confirmLabel="Withdraw"
      onConfirm={() => save([...stageThenFields(seen, 'withdrawn', fields), ...wrapUp.ticks])}
      onClose={props.onClose}
    >
      <Text>
        It moves to Past deals, and its key dates are no longer due. Undone tasks stay in the
        Agenda. You can put it back on the market later.
      </Text>
      {wrapUp.offer}
    </StageSheetFrame>
  )
}
