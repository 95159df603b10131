import { invalidField } from '../api/refusal'
import type { FileTransaction } from '../edits/FileTransaction'
import { taskDate, type TaskPatch, TITLE_REQUIRED } from './task'

export function putTaskRow(tx: FileTransaction, id: string, patch: TaskPatch): void {
  const { dealId: _parent, createdAt, ...fields } = patch
  if (fields.dueOn && fields.dueRule) {
    throw invalidField('dueOn', 'A task is due on a date or by a rule, not both.')
  }
  if (!tx.find('tasks', id)) {
    if (!fields.title) throw invalidField('title', TITLE_REQUIRED)
    tx.insert('tasks', {
      id,
      dealId: tx.deal.id,
      title: fields.title,
      dueOn: null,
      dueRule: null,
      done: false,
      doneDueOn: null,
      note: '',
      createdAt: createdAt ?? tx.madeAt,
      updatedAt: tx.stamp,
    })
  }

  const { done, doneDueOn, ...rest } = fields
  if (rest.dueOn) rest.dueRule = null
  if (rest.dueRule) rest.dueOn = null
  tx.merge('tasks', id, rest)
  if (done === undefined) return

  const shownOn = doneDueOn === undefined ? taskDate(tx.get('tasks', id), tx.deal) : doneDueOn
  tx.merge('tasks', id, { done, doneDueOn: done ? shownOn : null })
}
