const MEGABYTE = 1024 * 1024

export const LIMITS = {
  lineLength: 200,
  taskTitleLength: 120,
  noteLength: 5_000,
  firstYear: 1900,
  lastYear: 2200,
  price: 100_000_000,
  commissionRatePct: 10,
  franchiseFeePct: 20,
  ruleDays: 365,
  minPasswordLength: 10,
  maxPasswordLength: 256,
  jsonBodyBytes: 2 * MEGABYTE,
  editsPerBatch: 500,
  pageBytes: 10 * MEGABYTE,
  pagePixels: 70_000_000,
  pagesPerDocument: 10,
} as const
