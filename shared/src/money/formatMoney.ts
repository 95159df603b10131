const wholeDollars = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 })
const withCents = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 })

/** For display: "$410,000", rounded to whole dollars. */
export function formatMoney(amount: number): string {
  // Left to itself, the formatter on iOS rounds a half to the even dollar.
  return `$${wholeDollars.format(Math.round(amount))}`
}

/** For an input: "410,000" or "1,250.50", which reads back as the same amount. */
export function amountAsTyped(amount: number): string {
  return (Number.isInteger(amount) ? wholeDollars : withCents).format(amount)
}
