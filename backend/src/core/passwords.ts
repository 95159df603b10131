import { hash, verify } from '@node-rs/argon2'

// OWASP's recommended cost for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 }

// Keyboards encode the same accented letter in different ways.
const normalized = (password: string) => password.normalize('NFKC')

export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password), COST)
}

/** Does the same work when there is no hash, so that timing doesn't tell which emails are known. */
export async function isRightPassword(password: string, stored: string | null | undefined) {
  if (stored) return verify(stored, normalized(password))
  await hashPassword(password)
  return false
}
