const { fork } = require('node:child_process')
const { join } = require('node:path')

/** Starts the real server in a process of its own, out of reach of React Native's globals. */
module.exports = async () => {
  const server = fork(join(__dirname, '../../../backend/test/support/serveForPhoneTests.ts'), {
    execArgv: ['--import', 'tsx'],
  })
  const { url, accountsUrl } = await new Promise((resolve, reject) => {
    server.once('message', resolve)
    server.once('exit', () => reject(new Error('The test server did not start.')))
  })
  process.env.EXPO_PUBLIC_API_URL = url
  process.env.TEST_ACCOUNTS_URL = accountsUrl
  globalThis.testServer = server
}
