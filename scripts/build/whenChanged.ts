import { createHash } from 'node:crypto'
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join, relative } from 'node:path'
import { CACHE, ROOT } from '../support/paths'

export interface BuildStep {
  title: string
  /** Files and folders, from the project's root. */
  inputs: string[]
  output: string
  build(): Promise<void>
}

const COMMON_INPUTS = ['package.json', 'package-lock.json', 'scripts/build', 'shared/src']
const NOT_SOURCE = /^(\..*|node_modules|test|dist|ios|android|expo-env\.d\.ts)$/

export function filesUnder(path: string, skipped?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path)
    .filter((name) => !skipped?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skipped))
}

export function fingerprint(files: string[]): string {
  const hash = createHash('sha256')
  for (const file of files) hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file))
  return hash.digest('hex').slice(0, 16)
}

export async function buildWhenChanged(name: string, step: BuildStep): Promise<void> {
  const stampFile = join(CACHE, `${name}.stamp`)
  const inputs = [...COMMON_INPUTS, ...step.inputs]
  const stamp = fingerprint(inputs.flatMap((input) => filesUnder(join(ROOT, input), NOT_SOURCE)))
  const built = existsSync(step.output) && existsSync(stampFile)
  if (built && readFileSync(stampFile, 'utf8') === stamp) return

  console.error(`Building ${step.title}…`)
  mkdirSync(CACHE, { recursive: true })
  rmSync(stampFile, { force: true })
  await step.build()
  writeFileSync(stampFile, stamp)
}
