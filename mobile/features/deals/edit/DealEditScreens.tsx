import {
  type ConfirmedStage,
  DEAL_DEFAULTS,
  type DealFile,
  dealFormInput,
  type DealFormValues,
  type DealPatch,
  editedDealFields,
  isOpenStage,
  needsConfirming,
  putDeal,
  STAGE_LABELS,
  stageThenFields,
  withDealFields,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { Button, FormScreen, goBack } from '@/components/ui'
import { WithDeal } from '@/features/saving'
import { newId } from '@/stores'
import { confirmDeleteDeal } from '../confirmDeleteDeal'
import { useDealsView } from '../dealsView'
import { StageSheet } from '../stages/StageSheet'
import { DealFields } from './DealFields'
import { FormProblems } from './FormProblems'
import { TaskMovesSummary } from './TaskMovesPreview'
import { useDealForm } from './useDealForm'

export function NewDealScreen() {
  const [id] = useState(newId)
  const [start] = useState(() => ({ ...DEAL_DEFAULTS, stage: useDealsView.getState().segment }))
  const { form, save, allowLeaving } = useDealForm(null, start)

  async function submit(values: DealFormValues) {
    if (!(await save([putDeal(id, values)]))) return
    if (isOpenStage(values.stage)) useDealsView.setState({ segment: values.stage })
    allowLeaving()
    router.replace(`/deals/${id}`)
  }

  return (
    <FormScreen
      title="New deal"
      saving={form.formState.isSubmitting}
      onSave={form.handleSubmit(submit)}
      footer={<FormProblems form={form} />}
    >
      <DealFields form={form} opened={null} />
    </FormScreen>
  )
}

export function EditDealScreen({ id, datesFirst }: { id: string; datesFirst: boolean }) {
  return (
    <WithDeal isForm id={id}>
      {(file) => <EditDeal key={file.id} file={file} datesFirst={datesFirst} />}
    </WithDeal>
  )
}

function EditDeal({ file, datesFirst }: { file: DealFile; datesFirst: boolean }) {
  // The form keeps to the deal as it opened, whatever a sync brings, and sends only what differs.
  const [opened, setOpened] = useState(file.deal)
  const [confirming, setConfirming] = useState<{ stage: ConfirmedStage; fields: DealPatch }>()
  const { form, save, allowLeaving } = useDealForm(opened, opened)
  const detail = `/deals/${file.id}` as const

  function leave() {
    allowLeaving()
    goBack(detail)
  }

  /** Starts again from the deal as it now stands, with the agent's other changes on top. */
  function reopen(fields: DealPatch) {
    const { deal } = file
    setOpened(deal)
    form.reset(dealFormInput(deal))
    form.reset(dealFormInput(withDealFields(file, fields).deal), { keepDefaultValues: true })
    const moved = `This deal was moved to ${STAGE_LABELS[deal.stage]} on another device.`
    form.setError('root', { message: `${moved} Check it and save again.` })
  }

  async function submit(values: DealFormValues) {
    const { stage } = values
    const fields = editedDealFields(opened, values)
    const moving = stage !== opened.stage && stage !== file.deal.stage
    if (moving && file.deal.stage !== opened.stage) return reopen(fields)
    if (moving && needsConfirming(stage)) return setConfirming({ stage, fields })
    if (await save(stageThenFields(file, moving ? stage : null, fields))) leave()
  }

  function leaveDeleted() {
    form.reset()
    allowLeaving()
    router.dismissTo('/')
  }

  return (
    <FormScreen
      back={detail}
      title="Edit deal"
      saving={form.formState.isSubmitting}
      onSave={form.handleSubmit(submit)}
      footer={
        <>
          <TaskMovesSummary form={form} opened={opened} file={file} />
          <FormProblems form={form} />
        </>
      }
    >
      <DealFields form={form} opened={opened} file={file} datesFirst={datesFirst} />
      <Button
        variant="dangerGhost"
        icon="trash"
        label="Delete deal"
        onPress={() => confirmDeleteDeal(file.deal, leaveDeleted)}
      />
      {confirming && (
        <StageSheet
          {...confirming}
          file={file}
          onClose={() => setConfirming(undefined)}
          onSaved={leave}
        />
      )}
    </FormScreen>
  )
}
