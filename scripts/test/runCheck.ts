import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { CACHE } from '../support/paths'
import type { Check } from './checks'

export interface Tally {
  passed: number
  failed: number
}

type JestReport = { numPassedTests: number; numFailedTests: number }
type PlaywrightReport = { stats: { expected: number; unexpected: number } }

function readTally(reportFile: string): Tally {
  const report = JSON.parse(readFileSync(reportFile, 'utf8')) as JestReport | PlaywrightReport
  return 'stats' in report
    ? { passed: report.stats.expected, failed: report.stats.unexpected }
    : { passed: report.numPassedTests, failed: report.numFailedTests }
}

export async function runCheck(check: Check): Promise<Tally> {
  const reportFile = join(CACHE, `${check.name}.report.json`)
  mkdirSync(CACHE, { recursive: true })
  rmSync(reportFile, { force: true })

  let ok = true
  try {
    await check.run(reportFile)
  } catch (error) {
    console.error(String(error))
    ok = false
  }
  const { passed, failed } = existsSync(reportFile)
    ? readTally(reportFile)
    : { passed: Number(ok), failed: 0 }
  // A runner can fail with no failed test, as when a file does not load.
  return { passed, failed: ok ? failed : Math.max(failed, 1) }
}
