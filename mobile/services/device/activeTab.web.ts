import type * as Phone from './activeTab'

const NAME = 'agent-deal-active-tab'
/** A reload gets the lock within this, so it never flashes "Use here". */
const GRACE_MS = 400
/** A tab that the browser has suspended can't hand over. It stops as soon as it wakes. */
const HANDOVER_MS = 5_000

export const runInActiveTab: typeof Phone.runInActiveTab = ({ start, onState }) => {
  if (!window.isSecureContext) {
    onState('insecure')
    return { takeOver() {}, release() {} }
  }
  const channel = new BroadcastChannel(NAME)
  let claim = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined

  function giveUp() {
    clearTimeout(timer)
    claim.abort()
  }

  function request(steal: boolean) {
    giveUp()
    const mine = (claim = new AbortController())
    const { signal } = mine
    navigator.locks
      .request(NAME, steal ? { steal } : { signal }, async () => {
        if (signal.aborted) return
        clearTimeout(timer)
        const stop = start()
        onState('active')
        await new Promise((resolve) => signal.addEventListener('abort', resolve))
        onState('elsewhere')
        // The lock is held until the last write is on disk.
        await stop()
      })
      .catch(() => mine.abort())
  }

  channel.onmessage = () => {
    giveUp()
    onState('elsewhere')
  }
  request(false)
  timer = setTimeout(() => onState('elsewhere'), GRACE_MS)

  return {
    takeOver() {
      channel.postMessage('take over')
      request(false)
      timer = setTimeout(() => request(true), HANDOVER_MS)
    },
    release() {
      giveUp()
      channel.close()
    },
  }
}
