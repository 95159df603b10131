import { Keyboard } from 'react-native'
import { create } from 'zustand'
import type { IconName } from '../Icon'

export interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

export interface MenuAction {
  label: string
  hint?: string
  icon?: IconName
  destructive?: boolean
  onPress: () => void
}

export interface Menu {
  title: string
  actions: readonly MenuAction[]
}

interface Dialogs {
  question?: Question & { answer: (confirmed: boolean) => void }
  menu?: Menu
}

export const useDialogs = create<Dialogs>(() => ({}))

/** Asks a yes-or-no question. Closing it, or asking another, answers no. */
export function confirm(question: Question): Promise<boolean> {
  useDialogs.getState().question?.answer(false)
  Keyboard.dismiss()
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useDialogs.setState({ question: undefined })
      resolve(confirmed)
    }
    useDialogs.setState({ question: { ...question, answer } })
  })
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: "What you typed hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  })
}

/** A sheet of actions. It closes before the chosen one runs. */
export function showMenu(menu: Menu): void {
  Keyboard.dismiss()
  useDialogs.setState({ menu })
}

export function closeDialogs(): void {
  useDialogs.getState().question?.answer(false)
  useDialogs.setState({ menu: undefined })
}
