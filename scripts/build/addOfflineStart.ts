import { readFileSync, writeFileSync } from 'node:fs'
import { join, relative, sep } from 'node:path'
import { ROOT } from '../support/paths'
import { filesUnder, fingerprint } from './whenChanged'

// A file of its own, as the server's security policy allows no inline script. Browsers offer
// service workers only on HTTPS and localhost.
const REGISTER = "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))\n"
const REGISTER_TAG = '<script src="/register-sw.js" defer></script>'

/** Gives an exported browser app the service worker that lets it open with no signal. */
export async function addOfflineStart(folder: string): Promise<void> {
  const page = join(folder, 'index.html')
  writeFileSync(join(folder, 'register-sw.js'), REGISTER)
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTER_TAG}</body>`))

  const files = filesUnder(folder)
  const paths = files.map((file) =>
    file === page ? '/' : encodeURI(`/${relative(folder, file).replaceAll(sep, '/')}`),
  )
  const { build } = await import('esbuild')
  await build({
    entryPoints: [join(ROOT, 'scripts/build/serviceWorker.ts')],
    outfile: join(folder, 'sw.js'),
    format: 'iife',
    minify: true,
    define: { RELEASE: JSON.stringify({ name: fingerprint(files), paths }) },
  })
}
