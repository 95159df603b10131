// Runs `agent-deal` from a checkout, in this same process so that signals reach the server.
import { ROOT, runNode } from './install.js'

const servesApp = ['serve', 'demo'].includes(process.argv[2] ?? '')
runNode(['--import', 'tsx', 'scripts/build.ts', 'server', ...(servesApp ? ['web'] : [])])

// npm moves to the project's root; paths should mean what they did where the command was typed.
process.chdir(process.env.INIT_CWD ?? ROOT)
await import(new URL('../dist/cli.js', import.meta.url).href)
