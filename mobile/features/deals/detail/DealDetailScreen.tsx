import { type ConfirmedStage, type DealFile, openItemsOf } from '@agent-deal/shared'
import { useCallback, useDeferredValue, useState } from 'react'
import { IconButton, Screen, showMenu, TapShield } from '@/components/ui'
import { DocumentSection } from '@/features/documents'
import { LockboxSection } from '@/features/lockbox'
import { OfferSection } from '@/features/offers'
import { WithDeal } from '@/features/saving'
import { ChecklistOffer, TaskSection } from '@/features/tasks'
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
  // The top of the page paints first, and the long sections follow it.
  const painted = useDeferredValue(true, false)
  const markClosed = useCallback(() => setConfirming('closed'), [])
  return (
    <Screen
      back
      topKey={file.deal.stage}
      actions={
        <>
          <IconButton icon="pencil" label="Edit deal" onPress={() => editDeal(file.id)} />
          <IconButton
            icon="ellipsis"
            label="Deal menu"
            onPress={() => showMenu(dealMenu(file, setConfirming))}
          />
        </>
      }
    >
      <DealHero file={file} />
      <CheckDatesPrompt file={file} />
      <ChecklistOffer file={file} />
      <Timeline file={file} onTickClosing={markClosed} />
      {painted && (
        <>
          <TaskSection file={file} />
          <OfferSection file={file} />
          <DocumentSection file={file} />
          <LockboxSection deal={file.deal} />
          <DealNote note={file.deal.note} />
        </>
      )}
      <TapShield checkboxesOnly key={openItemsOf(file).length} />
      {confirming && (
        <StageSheet stage={confirming} file={file} onClose={() => setConfirming(null)} />
      )}
    </Screen>
  )
}
