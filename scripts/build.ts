// Usage: build.ts [server] [web]. With no names, builds both.
import { server } from './build/server'
import { web } from './build/web'
import { type BuildStep, buildWhenChanged } from './build/whenChanged'

const STEPS: Record<string, BuildStep> = { server, web }

const named = process.argv.slice(2)
for (const name of named.length > 0 ? named : Object.keys(STEPS)) {
  const step = STEPS[name]
  if (!step) throw new Error(`There is no "${name}" to build. Choose from: server, web.`)
  await buildWhenChanged(name, step)
}
