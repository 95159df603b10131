import { acceptedOfferOf, type DealFile, isUnderContract } from '@agent-deal/shared'
import { useState } from 'react'
import { Notice } from '@/components/ui'
import { editDates } from './dealMenu'

/** An offer does not carry its deadlines, so one accepted here asks for them. */
export function CheckDatesPrompt({ file }: { file: DealFile }) {
  const acceptedId = acceptedOfferOf(file)?.id
  const [checkedId, setCheckedId] = useState(acceptedId)
  // The same offer can be accepted again after Back on market.
  if (acceptedId === undefined && checkedId !== undefined) setCheckedId(undefined)
  if (acceptedId === undefined || acceptedId === checkedId) return null
  if (!isUnderContract(file.deal.stage)) return null

  function check() {
    setCheckedId(acceptedId)
    editDates(file.id)
  }

  return (
    <Notice
      tone="warning"
      icon="calendarClock"
      message="Check the contract's dates. An offer doesn't carry its deadlines."
      action={{ label: 'Check dates', onPress: check }}
    />
  )
}
