const { dirname, join } = require('node:path')

const axiosFolder = dirname(require.resolve('axios/package.json'))
const lucideFolder = dirname(require.resolve('lucide-react-native'))

// West of UTC, where a date that is mistaken for an instant comes out a day off.
process.env.TZ = 'America/Los_Angeles'

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // Node spins forever if the status bar hands its real clearImmediate a fake one's handle.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': join(lucideFolder, 'icons/$1.js'),
    // Node's build, since the tests talk to a real server.
    '^axios$': join(axiosFolder, 'dist/node/axios.cjs'),
  },
})

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  // Generous, so that a busy computer fails nothing.
  testTimeout: 90_000,
}
