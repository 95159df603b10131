import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'
import type { Env } from '../../src/core/config'

const ROOT = fileURLToPath(new URL('../../..', import.meta.url))

/** Bundles the CLI from today's source, to run it as real processes that start quickly. */
export async function buildCli() {
  // Under node_modules, so that the bundle finds the server's dependencies.
  const cache = join(ROOT, 'node_modules/.cache')
  mkdirSync(cache, { recursive: true })
  const outdir = mkdtempSync(join(cache, 'cli-'))
  await build({
    entryPoints: [join(ROOT, 'backend/src/cli/main.ts')],
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@agent-deal/shared': join(ROOT, 'shared/src/index.ts') },
  })
  const running = new Set<() => Promise<unknown>>()

  function start(args: string[], env: Env) {
    // Only the given settings, so that a developer's own DATABASE_URL is never touched.
    const child = spawn(process.execPath, [join(outdir, 'main.mjs'), ...args], { env })
    const output = { stdout: '', stderr: '' }
    child.stdout.on('data', (chunk) => (output.stdout += chunk))
    child.stderr.on('data', (chunk) => (output.stderr += chunk))
    const ended = once(child, 'close').then(([code]) => ({ code: code as number, ...output }))
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal)
      return ended
    }
    running.add(() => stop('SIGKILL'))
    return { child, output, ended, stop }
  }

  return {
    run: (args: string[], env: Env) => start(args, env).ended,

    async serve(env: Env) {
      const { child, output, ended, stop } = start(['serve'], { PORT: '0', ...env })
      const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const [, ready] = /^Ready on (\S+)$/m.exec(output.stdout) ?? []
          if (ready) resolve(ready)
        })
        void ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)))
      })
      return { url, stop }
    },

    async dispose() {
      await Promise.all([...running].map((kill) => kill()))
      rmSync(outdir, { recursive: true })
    },
  }
}

export type Cli = Awaited<ReturnType<typeof buildCli>>
