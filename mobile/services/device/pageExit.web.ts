import type * as Phone from './pageExit'

let onPopState: ((event: PopStateEvent) => void) | undefined

// Added as the module loads, so that it hears Back before the router does.
window.addEventListener('popstate', (event) => onPopState?.(event), { capture: true })

export const holdPageExit: typeof Phone.holdPageExit = (onBack) => {
  const entry: unknown = history.state
  const url = location.href
  const askFirst = (event: BeforeUnloadEvent) => event.preventDefault()
  const release = () => {
    onPopState = undefined
    window.removeEventListener('beforeunload', askFirst)
  }

  window.addEventListener('beforeunload', askFirst)
  onPopState = (event) => {
    event.stopImmediatePropagation()
    history.pushState(entry, '', url)
    onBack(() => {
      release()
      history.back()
    })
  }
  return release
}
