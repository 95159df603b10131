import type { TokenVault } from '../storage'

/** The browser keeps the token in an HTTP-only cookie, out of any script's reach. */
export const tokenVault: TokenVault = {
  usesCookie: true,
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
}
