// Installs the dependencies when they are missing or stale. This runs on a fresh clone, so it is
// plain JavaScript and imports only Node's own modules.
import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** Set it to manage node_modules yourself. It also keeps `npm ci` from coming back in here. */
export const skipsInstall = Boolean(process.env.SKIP_INSTALL)

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockfile) {
  const path = join(ROOT, lockfile)
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {}
}

function matchesLockfile() {
  const installed = packagesIn('node_modules/.package-lock.json')
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') || optional || installed[path]?.version === version,
  )
}

/** False after a change of Node's version, or an install that skipped its scripts. */
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')"
  return spawnSync(process.execPath, ['-e', probe], { cwd: ROOT }).status === 0
}

/**
 * Ends this process if the step fails. Its output goes to stderr, clear of a command's results.
 * @param {string[]} args
 */
export function runNode(args, env = process.env) {
  const { status } = spawnSync(process.execPath, args, { cwd: ROOT, env, stdio: ['ignore', 2, 2] })
  if (status !== 0) process.exit(status ?? 1)
}

function install() {
  // A global install from git passes these down, and they would send the packages elsewhere.
  const { npm_config_global, npm_config_prefix, npm_execpath: npm, ...env } = process.env
  if (!npm) throw new Error('Run this through npm, as in `npm run demo`.')
  console.error('Installing dependencies. This can take a few minutes, and happens only once.')
  runNode([npm, 'ci', '--include=dev', '--foreground-scripts'], { ...env, SKIP_INSTALL: '1' })
}

if (!skipsInstall && !(matchesLockfile() && sqliteLoads())) install()
