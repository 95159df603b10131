import {
  type Deal,
  type DealFile,
  isGoingBackOnMarket,
  STAGE_LABELS,
  stageChoices,
} from '@agent-deal/shared'
import { useWatch } from 'react-hook-form'
import { ChoiceField, DateField, Notice, Section, TextField } from '@/components/ui'
import { KeyDateFields } from './KeyDateFields'
import { TaskMovesPreview } from './TaskMovesPreview'
import type { DealForm } from './useDealForm'

interface DealFieldsProps {
  form: DealForm
  /** Null for a new deal. */
  opened: Deal | null
  /** The deal as it stands now, with its tasks. */
  file?: DealFile
  datesFirst?: boolean
}

export function DealFields({ form, opened, file, datesFirst }: DealFieldsProps) {
  const { control } = form
  const stage = useWatch({ control, name: 'stage' })
  const choices = stageChoices(opened).map((value) => ({ value, label: STAGE_LABELS[value] }))
  const clearing = opened !== null && isGoingBackOnMarket(opened.stage, stage)
  const details = (
    <>
      <TextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={opened === null}
      />
      <TextField control={control} name="city" label="City" autoCapitalize="words" />
      {choices.length > 1 && (
        <ChoiceField control={control} name="stage" label="Stage" choices={choices} />
      )}
      <TextField control={control} name="listPrice" label="List price" kind="money" />
      {stage !== 'listing' && (
        <TextField control={control} name="contractPrice" label="Contract price" kind="money" />
      )}
      <TextField
        control={control}
        name="commissionRatePct"
        label="Your side's commission %"
        kind="percent"
        placeholder="3.0"
      />
    </>
  )
  const dates = (
    <>
      <Section title="Key dates" />
      <KeyDateFields form={form} withContract={!clearing} />
      {clearing && (
        <Notice message="Going back on the market clears the contract's price and dates." />
      )}
      {opened?.stage === 'closed' && (
        <DateField control={control} name="closedOn" label="Closed on" clearable={false} />
      )}
      {file && opened && <TaskMovesPreview form={form} opened={opened} file={file} />}
    </>
  )
  return (
    <>
      {datesFirst && dates}
      {datesFirst && <Section title="Details" />}
      {details}
      {!datesFirst && dates}
      <TextField
        control={control}
        name="note"
        label="Note"
        kind="multiline"
        hint="For the client, lender and title contacts. It is never shared."
      />
    </>
  )
}
