import type { Document } from '@agent-deal/shared'

/** One user's photographed pages, kept where the system won't remove them to free space. */
export interface PageFolder {
  /** Copies a photo from where the camera left it, and resolves with its size in bytes. */
  keep(name: string, photoUri: string): Promise<number>
  names(): Promise<string[]>
  /** The page as this platform sends it in a request. Undefined if it is missing. */
  body(name: string): Promise<object | undefined>
  /** The page as an image shows it. Undefined if it is missing. */
  uri(name: string): Promise<string | undefined>
  remove(names: string[]): Promise<void>
}

export type PageFiles = (userId: string) => PageFolder

/** A document whose pages are on this device. */
export interface LocalDocument extends Document {
  /** Of the deal that it was filed to, which may be gone by now. */
  address: string
  /** Why the last upload failed. */
  problem: string | null
  /** Its deal or its row was deleted elsewhere, so it waits to be filed again. */
  unfiled: boolean
}

/** What uploading needs to know of the synced records. */
export interface DealsView {
  /** `unsent` while the server may not have the deal; `gone` once it is known to be deleted. */
  standingOf(dealId: string): 'unsent' | 'synced' | 'gone'
  connection(): 'offline' | 'troubled' | 'fine'
  /** Never rejects. */
  sync(): Promise<void>
  deleteDocument(document: Pick<Document, 'id' | 'dealId'>): Promise<void>
}
