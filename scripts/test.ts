// Usage: npm test [-- name…]. With no names, runs every check.
import { CHECKS } from './test/checks'
import { runCheck } from './test/runCheck'

const names = CHECKS.map(({ name }) => name)
const wanted = process.argv.length > 2 ? process.argv.slice(2) : names
const unknown = wanted.find((name) => !names.includes(name))
if (unknown !== undefined) {
  console.error(`There is no check named "${unknown}". Choose from: ${names.join(', ')}.`)
  process.exit(2)
}

const total = { passed: 0, failed: 0 }
const summary: string[] = []

// One at a time, since each tool uses the cores that there are. A failure stops none of the rest.
for (const check of CHECKS.filter(({ name }) => wanted.includes(name))) {
  const label = check.name.padEnd(9)
  if (check.skipped) {
    summary.push(`skip  ${label} ${check.skipped}`)
    continue
  }
  console.log(`\n── ${check.name} ──`)
  const startedAt = Date.now()
  const { passed, failed } = await runCheck(check)
  const seconds = Math.round((Date.now() - startedAt) / 1000)
  total.passed += passed
  total.failed += failed
  summary.push(
    `${failed ? 'FAIL' : 'ok  '}  ${label} ${passed} of ${passed + failed} in ${seconds} s`,
  )
}

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`)
process.exitCode = total.failed > 0 ? 1 : 0
