import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { MOBILE, ROOT } from './paths'

/** The script behind an installed package's command. Run by Node, it needs no shell. */
export function binOf(packageName: string, command = packageName): string {
  const manifest = join(ROOT, 'node_modules', packageName, 'package.json')
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8')) as {
    bin: string | Record<string, string>
  }
  return join(dirname(manifest), typeof bin === 'string' ? bin : (bin[command] ?? command))
}

/** Runs a script with `env` added to this process's own, and rejects if it fails. */
export async function runNode(args: string[], options: SpawnOptions = {}): Promise<void> {
  const env = { ...process.env, ...options.env }
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options, env })
  const [status, signal] = (await once(child, 'exit')) as [number | null, string | null]
  if (status !== 0) throw new Error(`${args.join(' ')} ended with ${status ?? signal}.`)
}

/** Offline, Expo asks its own servers for nothing and needs no account. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}, signal?: AbortSignal) {
  return runNode([binOf('expo'), ...args], {
    signal,
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })
}
