import { type DealFile, tasksToWrapUp, tickTask } from '@agent-deal/shared'
import { useState } from 'react'
import { useToday } from '@/hooks'
import { TaskSwitch } from './StageSheetFrame'

/** The offer, switched off, to tick an ending deal's tasks that are not dated in the future. */
export function useWrapUp(file: DealFile) {
  const [ticking, setTicking] = useState(false)
  const tasks = tasksToWrapUp(file, useToday())
  return {
    ticks: ticking ? tasks.map((task) => tickTask(task, file.deal, true)) : [],
    offer: (
      <TaskSwitch
        label={(count) => `Also tick ${count} as done`}
        tasks={tasks}
        value={ticking}
        onChange={setTicking}
      />
    ),
  }
}
