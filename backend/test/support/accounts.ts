import { randomUUID } from 'node:crypto'
import type { Brokerage, InviteReply, SignInReply, UserProfile } from '@agent-deal/shared'
import type { RunningServer } from '../../src/server'
import { createBrokerage } from '../../src/services/operator'
import { apiClient, ok, type ApiClient } from './apiClient'

export const TEST_PASSWORD = 'maple street 4100'

export interface TestUser {
  id: string
  email: string
  password: string
  accessToken: string
  refreshToken: string
  user: UserProfile
  /** Signed in as this user. */
  api: ApiClient
}

export interface AgentOptions {
  email?: string
  displayName?: string
  splitPct?: number
  perDealFee?: number
}

export interface BrokerageOptions {
  name?: string
  adminEmail?: string
  franchiseFeePct?: number
}

export interface TestBrokerage {
  brokerage: Brokerage
  admin: TestUser
  /** Invites an agent (70% split, $500 a deal) and sets their password. */
  createAgent(options?: AgentOptions): Promise<TestUser>
}

export const uniqueEmail = (role: string) => `${role}-${randomUUID().slice(0, 8)}@example.com`

/** The token of the set-password link in a URL, a mail or the CLI's output. */
export function tokenIn(text: string): string {
  const [, token] = /set-password\?token=([\w-]+)/.exec(text) ?? []
  if (!token) throw new Error(`No set-password link in: ${text}`)
  return token
}

async function signedIn(serverUrl: string, path: string, body: object): Promise<TestUser> {
  const password = TEST_PASSWORD
  const sent = apiClient(serverUrl).post<Required<SignInReply>>(path, { ...body, password })
  const reply = await ok(sent)
  const { id, email } = reply.user
  return { ...reply, id, email, password, api: apiClient(serverUrl, reply.accessToken) }
}

/** A new sign-in, as on a second device. */
export function signIn(serverUrl: string, email: string) {
  return signedIn(serverUrl, '/auth/login', { email })
}

export function followLink(serverUrl: string, link: string, displayName?: string) {
  return signedIn(serverUrl, '/auth/set-password', { token: tokenIn(link), displayName })
}

export async function createTestAgent(url: string, admin: TestUser, options: AgentOptions = {}) {
  const { displayName = 'Avery Agent', ...terms } = options
  const invite = { email: uniqueEmail('agent'), splitPct: 70, perDealFee: 500, ...terms }
  const { inviteUrl } = await ok(admin.api.post<InviteReply>('/team/invite', invite))
  return followLink(url, inviteUrl, displayName)
}

export async function createTestBrokerage(
  { url, context }: RunningServer,
  options: BrokerageOptions = {},
): Promise<TestBrokerage> {
  const defaults = { name: 'Harbor Realty', adminEmail: uniqueEmail('admin'), franchiseFeePct: 5 }
  const { brokerage, link } = await createBrokerage(context, { ...defaults, ...options })
  const admin = await followLink(url, link.url, 'Blair Broker')
  return { brokerage, admin, createAgent: (agent) => createTestAgent(url, admin, agent) }
}
