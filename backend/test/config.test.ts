import { expect, test } from 'vitest'
import { loadConfig } from '../src/core/config'

test('by default only this machine can reach the server, and a blank setting is unset', () => {
  expect(loadConfig({ PORT: ' ', SMTP_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    mail: undefined,
    appSecret: undefined,
    trustProxy: undefined,
  })
})

test('settings are read as people write them', () => {
  const env = { PUBLIC_URL: ' HTTPS://Deals.Example.com/ ', TRUST_PROXY: 'loopback, 10.0.0.0/8' }
  expect(loadConfig({ ...env, HOST: '::' })).toMatchObject({
    publicUrl: 'https://deals.example.com',
    trustProxy: ['loopback', '10.0.0.0/8'],
    host: '::',
  })
})

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORT', '1e3'],
  ['HOST', 'http://localhost'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/deals'],
  ['PUBLIC_URL', 'realty.example.org'],
  ['PUBLIC_URL', 'https://example.org/deals'],
  ['SMTP_URL', 'user:hunter2@localhost'],
  ['MAIL_FROM', 'Harbor Realty'],
  ['APP_SECRET', 'hunter2'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(new RegExp(`^${name} must `))
  expect(() => loadConfig({ [name]: value })).not.toThrow(value)
})

test('mail needs a sender', () => {
  expect(() => loadConfig({ SMTP_URL: 'smtp://localhost' })).toThrow(/^MAIL_FROM must be set/)
})
