export interface KeyValueStore {
  keys(): Promise<readonly string[]>
  read(keys: string[]): Promise<(string | undefined)[]>
  write(entries: [key: string, value: string][]): Promise<void>
  remove(keys: string[]): Promise<void>
}

export interface TokenVault {
  usesCookie: boolean
  read(): Promise<string | undefined>
  /** Undefined clears the token. */
  write(token: string | undefined): Promise<void>
}
