// Installs the package outside this checkout, from `npm pack`'s file and from the last commit by a
// git URL, and signs in to each one's demo.
import assert from 'node:assert/strict'
import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { pullSchema, signInReplySchema } from '@agent-deal/shared'
import manifest from '../package.json'
import { ROOT } from './support/paths'

const scratch = mkdtempSync(join(tmpdir(), 'agent-deal-package-'))

// As in a user's own terminal, with nothing from this checkout or from the npm run in progress.
const NOT_INHERITED =
  /^(SKIP_INSTALL|INIT_CWD|npm_(package|lifecycle)_.*|npm_config_(local_prefix|legacy_peer_deps))$/
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !NOT_INHERITED.test(name)),
)
env.PATH = env.PATH?.split(':')
  .filter((folder) => !folder.startsWith(ROOT))
  .join(':')

const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env, maxBuffer: Infinity })

async function checkDemoOutput(output: AsyncIterable<string>) {
  let printed = ''
  for await (const text of output) if ((printed += text).includes('Ctrl+C')) break
  const [, url, email, password] = /Ready on (\S+)\s+Agent +(\S+) +(\S+)/.exec(printed) ?? []
  assert.ok(url, `The demo did not start: ${printed}`)

  const request = async (path: string, init?: RequestInit) => {
    const response = await fetch(url + path, init)
    assert.equal(response.status, 200, path)
    return response
  }
  const kept = /paths:(\[.*?\])/.exec(await (await request('/sw.js')).text())?.[1] ?? '[]'
  const files = JSON.parse(kept) as string[]
  assert.ok(
    files.some((path) => path.includes('/entry-')),
    'The browser app is missing.',
  )
  for (const path of files) await (await request(path)).arrayBuffer()

  const login = await request('/api/auth/login', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  })
  const { accessToken } = signInReplySchema.parse(await login.json())
  const pull = await request('/api/sync', { headers: { authorization: `Bearer ${accessToken}` } })
  assert.ok(pullSchema.parse(await pull.json()).deals.length > 0, 'The demo has no deals.')
}

async function checkInstall(name: string, ...source: string[]) {
  const prefix = join(scratch, name)
  mkdirSync(prefix)
  await npm(prefix, 'install', '--global', '--prefix', prefix, ...source)
  const demo = spawn(join(prefix, 'bin/agent-deal'), ['demo'], {
    cwd: prefix,
    env: { ...env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 120_000,
  })
  const exited = once(demo, 'exit')
  await checkDemoOutput(demo.stdout.setEncoding('utf8')).finally(() => demo.kill())
  assert.deepEqual(await exited, [0, null], 'The demo did not stop cleanly.')
}

const CHECKS: Record<string, () => Promise<void>> = {
  async 'the lockfile names no registry'() {
    assert.doesNotMatch(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'), /"resolved": "http/)
  },
  async 'installed from the packed file'() {
    await npm(ROOT, 'pack', '--pack-destination', scratch)
    await checkInstall('packed', join(scratch, `${manifest.name}-${manifest.version}.tgz`))
  },
  'installed from git': () =>
    checkInstall('git', '--install-links', `git+${pathToFileURL(ROOT).href}`),
}

console.log('Installing the package twice. Each install compiles SQLite, which takes minutes.')
const outcomes = await Promise.all(
  Object.entries(CHECKS).map(async ([name, check]) => {
    try {
      await check()
      console.log(`ok    ${name}`)
      return true
    } catch (error) {
      console.error(`FAIL  ${name}\n${String(error)}`)
      return false
    }
  }),
)
rmSync(scratch, { recursive: true, force: true })

const failed = outcomes.filter((passed) => !passed).length
console.log(`package: ${outcomes.length - failed} passed, ${failed} failed`)
process.exitCode = failed > 0 ? 1 : 0
