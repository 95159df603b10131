import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { putDeal, putTask } from '@agent-deal/shared'
import { expect, onTestFinished, test } from 'vitest'
import { startTestServer, TEST_APP_SECRET } from '../../backend/test/support'
import { buildCli } from '../../backend/test/support/cliProcess'
import { TestDevice } from './support'

test('after a restore, devices drop what the backup lacks, send their queues and agree', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'agent-deal-'))
  const backup = join(dataDir, 'backup.sqlite')
  const cli = await buildCli()
  const operate = async (command: string) => {
    const ended = await cli.run([command, backup], {
      DATA_DIR: dataDir,
      APP_SECRET: TEST_APP_SECRET,
    })
    expect(ended).toMatchObject({ code: 0 })
  }
  let server = await startTestServer({ dataDir })
  onTestFinished(async () => {
    await Promise.all([server.close(), cli.dispose()])
    rmSync(dataDir, { recursive: true })
  })

  const agent = await server.createAgent()
  const phone = await TestDevice.signedIn(server.url, agent)
  const dealId = await phone.addDeal()
  await phone.addTask(dealId, { title: 'Before the backup' })
  await phone.sync()
  await operate('backup')
  const lostTask = await phone.addTask(dealId, { title: 'After the backup' })
  await phone.sync()
  const tablet = await TestDevice.signedIn(server.url, agent)

  await server.close()
  await phone.addTask(dealId, { title: 'Unsent' })
  await tablet.save(putDeal(dealId, { city: 'Salem' }), putTask(lostTask, { note: 'Typed later' }))
  await operate('restore')
  server = await startTestServer({ dataDir, env: { PORT: new URL(server.url).port } })

  for (const device of [phone, tablet]) {
    await device.sync()
    expect(device.session.status).toBe('signedOut')
    await device.signIn(agent)
  }
  await phone.sync()
  for (const device of [phone, tablet]) {
    const { deal, tasks } = device.file(dealId)
    expect(deal.city).toBe('Salem')
    expect(tasks.map(({ title }) => title).sort()).toEqual(['Before the backup', 'Unsent'])
  }
  expect(tablet.state.refused).toMatchObject([
    {
      message: expect.stringContaining("isn't on the server"),
      edits: [{ body: { note: 'Typed later' } }],
    },
  ])
})
