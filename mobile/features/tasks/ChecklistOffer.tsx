import { type DealFile, enteredStage, hasUsualTasksToAdd, STAGE_LABELS } from '@agent-deal/shared'
import { useState } from 'react'
import { Notice } from '@/components/ui'
import { useToday } from '@/hooks'
import { ChecklistSheet } from './ChecklistSheet'

/**
 * Offers the usual tasks on a deal that has no tasks, or that entered a stage while this was
 * mounted. It is a notice, since a sheet would cover the Undo of whatever changed the stage.
 */
export function ChecklistOffer({ file }: { file: DealFile }) {
  const { stage } = file.deal
  const today = useToday()
  const [seen, setSeen] = useState({ deal: file.deal, entered: false })
  const [choosing, setChoosing] = useState(false)
  if (stage !== seen.deal.stage) {
    setSeen({ deal: file.deal, entered: enteredStage(seen.deal, file.deal) })
  }
  const isDue = file.tasks.length === 0 || seen.entered

  return (
    <>
      {isDue && hasUsualTasksToAdd(file, today) && (
        <Notice
          icon="listChecks"
          message={`Schedule this ${STAGE_LABELS[stage].toLowerCase()} with the usual tasks.`}
          action={{ label: 'Choose tasks', onPress: () => setChoosing(true) }}
        />
      )}
      {choosing && (
        <ChecklistSheet
          file={file}
          onClose={() => {
            setChoosing(false)
            setSeen({ deal: file.deal, entered: false })
          }}
        />
      )}
    </>
  )
}
