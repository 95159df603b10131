/** Exact for any amount that the app accepts, since those have at most two decimal places. */
export function toCents(amount: number): number {
  return Math.round(amount * 100)
}

export function fromCents(cents: number): number {
  return cents / 100
}
