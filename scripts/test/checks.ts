import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { CACHE, MOBILE, ROOT } from '../support/paths'
import { binOf, runExpo, runNode } from '../support/run'

export interface Check {
  name: string
  /** Why it cannot run here. */
  skipped?: string
  /** A test runner writes its JSON report to `report`, and is counted test by test. */
  run(report: string): Promise<void>
}

const TYPED_FOLDERS = ['shared', 'backend', 'mobile', 'mobile/test', 'scripts', 'e2e', 'bench']

const { TEST_DATABASE_URL } = process.env

function vitest(name: string, project = name, databaseUrl?: string): Check {
  const reporters = ['--reporter=default', '--reporter=json']
  return {
    name,
    run: (report) =>
      runNode(
        [
          binOf('vitest'),
          'run',
          `--project=${project}`,
          ...reporters,
          `--outputFile.json=${report}`,
        ],
        { env: { TEST_DATABASE_URL: databaseUrl } },
      ),
  }
}

async function checkTypes() {
  const projects = TYPED_FOLDERS.filter((folder) => existsSync(join(ROOT, folder, 'tsconfig.json')))
  await runNode([binOf('typescript', 'tsc'), '--build', '--force', ...projects])
}

export const CHECKS: Check[] = [
  { name: 'format', run: () => runNode([binOf('prettier'), '--check', '.']) },
  { name: 'lint', run: () => runNode([binOf('eslint'), '--max-warnings=0', '.']) },
  { name: 'types', run: checkTypes },
  vitest('rules'),
  vitest('api'),
  {
    ...vitest('postgres', 'api', TEST_DATABASE_URL),
    skipped: TEST_DATABASE_URL
      ? undefined
      : 'The API tests did not run on PostgreSQL. Set TEST_DATABASE_URL to run them there too.',
  },
  vitest('devices'),
  {
    name: 'screens',
    run: (report) => runNode([binOf('jest'), '--json', `--outputFile=${report}`], { cwd: MOBILE }),
  },
  {
    // These catch imports that only a browser accepts. Hermes has no compiler for Linux on Arm.
    name: 'bundles',
    run: () =>
      runExpo([
        'export',
        ...['--platform', 'ios', '--platform', 'android', '--no-bytecode'],
        ...['--output-dir', join(CACHE, 'phone-bundles')],
      ]),
  },
  {
    name: 'browser',
    run: (report) =>
      runNode([binOf('@playwright/test', 'playwright'), 'test', '--reporter=list,json'], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      }),
  },
]
