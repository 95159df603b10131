import {
  type LockboxCode,
  lockboxCodeSchema,
  lockboxListSchema,
  type LockboxPatch,
} from '@agent-deal/shared'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { api, ApiError, records } from '@/stores'

export const NEEDS_CONNECTION =
  'Lockbox codes need a connection. They are never kept on this device.'

const keyOf = (dealId: string) => ['lockbox', dealId]

const withoutDigits = ({ code: _digits, ...details }: LockboxCode): LockboxCode => details

function inPlainWords(error: unknown): never {
  const isOffline = error instanceof ApiError && error.failure === 'offline'
  throw isOffline ? new Error(NEEDS_CONNECTION) : error
}

async function fetchCodes(dealId: string): Promise<LockboxCode[]> {
  try {
    return (await api({ url: `/deals/${dealId}/lockbox` }, lockboxListSchema)).codes
  } catch (error) {
    // A deal that is still in the queue has no codes yet.
    if (error instanceof ApiError && error.refusal?.reason === 'not_found') return []
    inPlainWords(error)
  }
}

/** Without their digits, which are asked for afresh each time that they are shown or shared. */
export function useCodes(dealId: string, enabled: boolean) {
  const queryFn = async () => (await fetchCodes(dealId)).map(withoutDigits)
  return useQuery({ queryKey: keyOf(dealId), queryFn, enabled })
}

export function useLockboxActions(dealId: string) {
  const queryClient = useQueryClient()
  const queryKey = keyOf(dealId)

  async function write(send: () => Promise<unknown>) {
    // The deal may be new, and still in the queue.
    await records.sync()
    await send().catch(inPlainWords)
    await queryClient.invalidateQueries({ queryKey })
  }

  return {
    /** The code as it is now. It has its digits only if the server holds it to be valid. */
    readAfresh: async (id: string): Promise<LockboxCode | undefined> => {
      const codes = await fetchCodes(dealId)
      queryClient.setQueryData(queryKey, codes.map(withoutDigits))
      return codes.find((each) => each.id === id)
    },
    put: (id: string, fields: LockboxPatch) =>
      write(() => {
        const data = { ...fields, dealId, updatedAt: records.stamp() }
        return api({ method: 'PUT', url: `/lockbox/${id}`, data }, lockboxCodeSchema)
      }),
    remove: (id: string) => write(() => api({ method: 'DELETE', url: `/lockbox/${id}` })),
  }
}
