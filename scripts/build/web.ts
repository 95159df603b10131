import { mkdirSync, renameSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { CACHE, DIST, WEB } from '../support/paths'
import { runExpo } from '../support/run'
import { addOfflineStart } from './addOfflineStart'
import type { BuildStep } from './whenChanged'

export const web: BuildStep = {
  title: 'the browser app (about a minute the first time)',
  inputs: ['mobile'],
  output: join(WEB, 'index.html'),
  async build() {
    // Built aside, so that a failure leaves the last good build in place.
    const draft = join(CACHE, 'web')
    await runExpo(['export', '--platform', 'web', '--output-dir', draft], {
      // The browser app talks to the server that served it, whatever a phone build is set to.
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_NO_DOTENV: '1',
      NODE_ENV: 'production',
    })
    await addOfflineStart(draft)
    mkdirSync(DIST, { recursive: true })
    rmSync(WEB, { recursive: true, force: true })
    renameSync(draft, WEB)
  },
}
