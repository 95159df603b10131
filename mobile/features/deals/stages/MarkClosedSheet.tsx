import { closingFormSchema, dealFormInput, formatMoney, stageThenFields } from '@agent-deal/shared'
import { useMemo } from 'react'
import { DateField, Text, TextField, useSchemaForm } from '@/components/ui'
import { useToday } from '@/hooks'
import { StageSheetFrame } from './StageSheetFrame'
import { type StageSheetProps, useStageSave } from './useStageSave'
import { useWrapUp } from './useWrapUp'

/** Mount it while it is open. */
export function MarkClosedSheet(props: StageSheetProps) {
  const { seen, edited, fields, save, ...status } = useStageSave(props)
  const today = useToday()
  const wrapUp = useWrapUp(edited)
  const opened = { ...seen.deal, ...fields }
  const schema = useMemo(() => closingFormSchema(today), [today])
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    contractPrice: dealFormInput(opened).contractPrice,
    closedOn: today,
  })
  const confirm = handleSubmit((closing) =>
    save([...stageThenFields(seen, 'closed', { ...fields, ...closing }), ...wrapUp.ticks]),
  )
  const price = opened.contractPrice === null ? '' : ` at ${formatMoney(opened.contractPrice)}`
  return (
    <StageSheetFrame
      {...status}
      title="Mark this deal closed?"
      address={opened.address}
      confirmLabel="Mark closed"
      isDirty={formState.isDirty}
      onConfirm={confirm}
      onClose={props.onClose}
    >
      <Text>
        It closes{price} and moves to Past deals, and its lockbox codes are removed. A closed deal
        can be corrected, but not reopened.
      </Text>
      {opened.contractPrice === null && (
        <TextField control={control} name="contractPrice" label="Contract price" kind="money" />
      )}
      <DateField control={control} name="closedOn" label="Closed on" clearable={false} />
      {wrapUp.offer}
    </StageSheetFrame>
  )
}
