import type { Pull, UserProfile } from '@agent-deal/shared'
import { create } from 'axios'
import { newId } from '@/stores'

export interface Account {
  id: string
  email: string
  password: string
  accessToken: string
  user: UserProfile
}

// Its own adapter, so that it still works while the phone is offline.
const elsewhere = { adapter: 'http' } as const

/** A new brokerage (5% franchise fee) with an admin and an agent (70% split, $500 a deal). */
export async function createAccounts(): Promise<{ admin: Account; agent: Account }> {
  return (await create(elsewhere).post(process.env.TEST_ACCOUNTS_URL ?? '')).data
}

/** The API as that user on another device. */
export function serverAs({ accessToken }: Account) {
  const http = create({
    ...elsewhere,
    baseURL: `${process.env.EXPO_PUBLIC_API_URL}/api`,
    headers: { authorization: `Bearer ${accessToken}` },
  })
  return {
    http,
    /** For example `put<Deal>('deals', { address: '12 Oak St' })`. */
    async put<Row = { id: string }>(kind: string, fields: object, id = newId()): Promise<Row> {
      const updatedAt = new Date().toISOString()
      return (await http.put<Row>(`/${kind}/${id}`, { ...fields, updatedAt })).data
    },
    pull: async () => (await http.get<Pull>('/sync')).data,
  }
}
