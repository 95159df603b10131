import { type ConfirmedStage, type DealFile, openItemsOf } from '@agent-deal/shared'
import { memo, useCallback, useState } from 'react'
import { AfterPaint, IconButton, Screen, showMenu, TapShield } from '@/components/ui'
import { DocumentSection } from '@/features/documents'
import { LockboxSection } from '@/features/lockbox'
import { OfferSection } from '@/features/offers'
import { WithDeal } from '@/features/saving'
import { ChecklistOffer, TaskSection } from '@/features/tasks'
import { records } from '@/stores'
import { StageSheet } from '../stages/StageSheet'
import { CheckDatesPrompt } from './CheckDatesPrompt'
import { DealHero, DealNote } from './DealHero'
import { dealMenu, editDeal } from './dealMenu'
import { Timeline } from './Timeline'

export function DealDetailScreen({ id }: { id: string }) {
  return <WithDeal id={id}>{(file) => <DealDetail key={file.id} file={file} />}</WithDeal>
}

function DealDetail({ file }: { file: DealFile }) {
  const [confirming, setConfirming] = useState<ConfirmedStage | null>(null)
  const markClosed = useCallback(() => setConfirming('closed'), [])
  return (
    <Screen
      back
      topKey={file.deal.stage}
      actions={<DealActions id={file.id} onConfirm={setConfirming} />}
    >
      <DealHero file={file} />
      <CheckDatesPrompt file={file} />
      <ChecklistOffer file={file} />
      <Timeline file={file} onTickClosing={markClosed} />
      <AfterPaint>
        <TaskSection file={file} />
        <AfterPaint>
          <OfferSection file={file} />
          <DocumentSection file={file} />
          <LockboxSection deal={file.deal} />
          <DealNote note={file.deal.note} />
        </AfterPaint>
      </AfterPaint>
      <TapShield checkboxesOnly key={openItemsOf(file).length} />
      {confirming && (
        <StageSheet stage={confirming} file={file} onClose={() => setConfirming(null)} />
      )}
    </Screen>
  )
}

interface DealActionsProps {
  id: string
  onConfirm: (stage: ConfirmedStage) => void
}

const DealActions = memo(function DealActions({ id, onConfirm }: DealActionsProps) {
  function openMenu() {
    const file = records.store.getState().files.get(id)
    if (file) showMenu(dealMenu(file, onConfirm))
  }
  return (
    <>
      <IconButton icon="pencil" label="Edit deal" onPress={() => editDeal(id)} />
      <IconButton icon="ellipsis" label="Deal menu" onPress={openMenu} />
    </>
  )
})
