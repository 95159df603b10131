import type { DataContext } from '../core/context'
import { deleteExpiredRows, pingDatabase } from '../repositories/housekeeping'

export const checkHealth = ({ db }: DataContext) => pingDatabase(db)

export const pruneExpired = ({ db, clock }: DataContext) => deleteExpiredRows(db, clock.now())
