import {
  type Brokerage,
  brokerageSchema,
  type Login,
  type SetPassword,
  type SignInReply,
  type UserProfile,
  userProfileSchema,
} from '@agent-deal/shared'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'
import { createAuthApi, createSignedInApi, createTransport, type Requester } from '@/services/api'
import { DeviceStorage } from '@/services/storage'
import type { Platform } from './platform'

export interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'failed'
  user: UserProfile | null
  /** Null until the first pull. */
  brokerage: Brokerage | null
  /** Why the user was signed out without asking, or why the app could not start. */
  message: string | null
}

/** What belongs to one sign-in. All of it stops working when `signal` aborts. */
export interface SignInScope {
  userId: string
  api: Requester
  /** A copy of what the server has. Cleared by any sign-out. */
  synced: DeviceStorage
  /** Work that only this device has. A forced sign-out keeps it for this user's return. */
  unsent: DeviceStorage
  signal: AbortSignal
  onProfile(user: UserProfile, brokerage: Brokerage): Promise<void>
}

interface SessionHooks {
  onOpen(scope: SignInScope): void
  onClose(): void
}

const accountSchema = z.object({ user: userProfileSchema, brokerage: brokerageSchema.nullable() })
type Account = z.infer<typeof accountSchema>

const NOBODY = { user: null, brokerage: null, message: null }

export type Session = ReturnType<typeof createSession>

export function createSession(platform: Platform, hooks: SessionHooks) {
  const { tokenVault } = platform
  const store = createStore<SessionState>(() => ({ status: 'starting', ...NOBODY }))
  const disk = DeviceStorage.on(platform.keyValueStore)
  const send = createTransport(platform.http)
  const auth = createAuthApi(send, tokenVault)
  let signIn: { api: Requester; ending: AbortController } | undefined
  let loggingOut: AbortController | undefined
  let lastChange: Promise<unknown> = Promise.resolve()

  /** Sign-ins and sign-outs take turns, so that one's clean-up never hits the next one's data. */
  function inTurn(change: () => Promise<void>) {
    const done = lastChange.then(change)
    lastChange = done.catch(() => undefined)
    return done
  }

  function open(account: Account, accessToken?: string) {
    const userId = account.user.id
    const ending = new AbortController()
    const { signal } = ending
    const onEnded = (message: string) => void leave(message).catch(() => undefined)
    const api = createSignedInApi(send, auth, { userId, accessToken, signal, onEnded })
    let saved = JSON.stringify(account)
    signIn = { api, ending }

    hooks.onOpen({
      userId,
      api,
      signal,
      synced: disk.folder(`synced/${userId}`, signal),
      unsent: disk.folder(`unsent/${userId}`, signal),
      async onProfile(user, brokerage) {
        const latest = JSON.stringify({ user, brokerage })
        if (latest === saved || signal.aborted) return
        store.setState({ user, brokerage })
        await disk.write([['account', { user, brokerage }]])
        saved = latest
      },
    })
    store.setState({ status: 'signedIn', ...account, message: null })
  }

  function close(next: Pick<SessionState, 'status' | 'message'>) {
    signIn?.ending.abort()
    signIn = undefined
    store.setState({ ...NOBODY, ...next })
    hooks.onClose()
  }

  /** The account entry goes first: without it the app starts signed out, whatever else is left. */
  async function forgetAccount() {
    await disk.remove(['account'])
    await disk.folder('synced').clear()
  }

  function leave(message: string | null, clearUnsentOf?: string) {
    close({ status: 'signedOut', message })
    return inTurn(async () => {
      await forgetAccount()
      if (clearUnsentOf) await clearUnsent(clearUnsentOf)
      await revokeToken()
    })
  }

  async function clearUnsent(userId: string) {
    await disk.folder(`unsent/${userId}`).clear()
    const pages = platform.pageFiles(userId)
    await pages.remove(await pages.names())
  }

  /** Telling the server is best effort: signing out must hold with no connection. */
  async function revokeToken() {
    const refreshToken = await tokenVault.read()
    if (!refreshToken && !tokenVault.usesCookie) return
    await tokenVault.write(undefined)
    loggingOut = new AbortController()
    auth.logout(refreshToken, loggingOut.signal).catch(() => undefined)
  }

  async function enter(request: () => Promise<SignInReply>) {
    await lastChange
    // A late answer to the last sign-out would clear the new cookie.
    if (tokenVault.usesCookie) loggingOut?.abort()
    const { user, accessToken, refreshToken } = await request()
    if (signIn) close({ status: 'signedOut', message: null })
    await inTurn(async () => {
      const account = { user, brokerage: null }
      await forgetAccount()
      await tokenVault.write(refreshToken)
      await disk.write([['account', account]])
      open(account, accessToken)
    })
  }

  return {
    store,
    /** Opens whoever was signed in, from the device alone. */
    start: () =>
      inTurn(async () => {
        if (signIn) return
        const [stored] = await disk.read(['account'])
        const account = accountSchema.safeParse(stored).data
        if (account) return open(account)
        store.setState({ status: 'signedOut', ...NOBODY })
        // Finishes a sign-out that was cut short or made offline.
        await forgetAccount()
        await revokeToken()
      }).catch((error: Error) => {
        if (store.getState().status !== 'signedOut')
          close({ status: 'failed', message: error.message })
      }),
    /** Lets go of the device's storage without signing out, for another browser tab to take. */
    async stop() {
      await lastChange
      close({ status: 'starting', message: null })
      await disk.settled()
    },
    signIn: (login: Login) => enter(() => auth.login(login)),
    setPassword: (input: SetPassword) => enter(() => auth.setPassword(input)),
    forgotPassword: auth.forgot,
    describeLink: auth.describeLink,
    /** Clears the device, unsent work included. */
    signOut: () => leave(null, store.getState().user?.id),
    /** For what is online only, such as the team and lockbox codes. */
    currentApi: (): Requester | undefined => signIn?.api,
  }
}
