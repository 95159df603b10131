import type { AxiosRequestConfig } from 'axios'
import type * as z from 'zod'
import { ApiError, type Requester } from '@/services/api'
import { NO_RECORDS, Replica } from '@/services/sync'
import type { Platform } from './platform'
import { createRecords } from './records'
import { createSession } from './session'
import { createUploads } from './uploads'

export type Stores = ReturnType<typeof createStores>

export function createStores(platform: Platform) {
  let replica: Replica | undefined
  const records = createRecords(
    () => replica,
    (changes): Promise<void> => uploads.dropDeleted(changes),
  )
  const uploads = createUploads(platform, records)

  const session = createSession(platform, {
    onOpen(scope) {
      const { now, newId, later } = platform
      replica = new Replica({ ...scope, now, newId, later, onState: records.store.setState })
      uploads.open(scope, replica)
    },
    onClose() {
      replica?.endHolds()
      replica = undefined
      uploads.close()
      records.store.setState(NO_RECORDS)
    },
  })

  /** Requests as the signed-in user, for what is online only. Rejects with an `ApiError`. */
  const api: Requester = async <Reply>(request: AxiosRequestConfig, reply?: z.ZodType<Reply>) => {
    const current = session.currentApi()
    if (!current) throw new ApiError('signedOut')
    return current(request, reply as z.ZodType<Reply>)
  }

  /** What signing out now would lose. */
  const unsentWork = () => ({
    edits: records.store.getState().unsentCount,
    pages: uploads.unsentPages(),
  })

  return { session, records, uploads, api, unsentWork }
}
