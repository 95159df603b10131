import { fileURLToPath } from 'node:url'

/** Holds a folder for each release. */
export const RELEASES = fileURLToPath(new URL('.', import.meta.url))

export const RECORDED_AT = '2027-03-01T15:00:00.000Z'
export const SAMPLE_EMAIL = 'agent@example.com'

export interface RecordedDevice {
  entries: [string, string][]
  pages: [string, string][]
  refreshToken: string | undefined
}
