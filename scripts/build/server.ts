import { chmodSync, mkdirSync, readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import manifest from '../../package.json'
import { CLI, DIST, ROOT } from '../support/paths'
import type { BuildStep } from './whenChanged'

export const server: BuildStep = {
  title: 'the server',
  inputs: ['backend/src'],
  output: CLI,
  async build() {
    mkdirSync(DIST, { recursive: true })
    for (const name of readdirSync(DIST)) if (name.endsWith('.js')) rmSync(join(DIST, name))
    const { build } = await import('esbuild')
    await build({
      absWorkingDir: ROOT,
      entryPoints: { cli: 'backend/src/cli/main.ts' },
      outdir: DIST,
      bundle: true,
      // Each command then loads only what it imports, and the operator's start quickly.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      // An installed package brings the root's dependencies, and not those of its workspaces.
      external: Object.keys(manifest.dependencies),
      banner: { js: '#!/usr/bin/env node' },
      logLevel: 'warning',
    })
    chmodSync(CLI, 0o755)
  },
}
