// npm runs this before it packs the project or installs it from git.
import { runNode, skipsInstall } from './install.js'

if (!skipsInstall) runNode(['--import', 'tsx', 'scripts/build.ts'])
