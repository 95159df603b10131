import {
  type ConfirmedStage,
  DEAL_DEFAULTS,
  type DealFile,
  type DealFormValues,
  type DealPatch,
  editedDealFields,
  isOpenStage,
  needsConfirming,
  putDeal,
  STAGE_LABELS,
  stageThenFields,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { Button, FormError, FormScreen, goBack } from '@/components/ui'
import { WithDeal } from '@/features/saving'
import { newId } from '@/stores'
import { confirmDeleteDeal } from '../confirmDeleteDeal'
import { useDealsView } from '../dealsView'
import { StageSheet } from '../stages/StageSheet'
import { DealFields } from './DealFields'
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
      footer={<FormError control={form.control} />}
    >
      <DealFields form={form} opened={null} />
    </FormScreen>
  )
}

export function EditDealScreen({ id }: { id: string }) {
  return <WithDeal id={id}>{(file) => <EditDeal key={file.id} file={file} />}</WithDeal>
}

function EditDeal({ file }: { file: DealFile }) {
  // The form keeps to the deal as it opened, whatever a sync brings, and sends only what differs.
  const [opened, setOpened] = useState(file.deal)
  const [confirming, setConfirming] = useState<{ stage: ConfirmedStage; fields: DealPatch }>()
  const { form, save, allowLeaving } = useDealForm(opened, opened)
  const detail = `/deals/${file.id}` as const

  function leave() {
    allowLeaving()
    goBack(detail)
  }

  function adoptStage({ stage, closedOn }: DealFile['deal']) {
    setOpened({ ...opened, stage, closedOn })
    form.setValue('stage', stage)
    form.setValue('closedOn', closedOn ?? '')
    const message = `This deal was moved to ${STAGE_LABELS[stage]} on another device. Check its stage and save again.`
    form.setError('root', { message })
  }

  async function submit(values: DealFormValues) {
    const { stage } = values
    const fields = editedDealFields(opened, values)
    const moving = stage !== opened.stage && stage !== file.deal.stage
    if (moving && file.deal.stage !== opened.stage) return adoptStage(file.deal)
    if (moving && needsConfirming(stage)) return setConfirming({ stage, fields })
    if (await save(stageThenFields(file, moving ? stage : null, fields))) leave()
  }

  function leaveDeleted() {
    allowLeaving()
    router.dismissTo('/')
  }

  return (
    <FormScreen
      back={detail}
      title="Edit deal"
      saving={form.formState.isSubmitting}
      onSave={form.handleSubmit(submit)}
      footer={<FormError control={form.control} />}
    >
      <DealFields form={form} opened={opened} file={file} />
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
