import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer, testClock, type TestServer } from '../../backend/test/support'
import { Simulation } from './simulation/Simulation'
import type { Safeguard } from './simulation/watchedWire'

const SEEDS = process.env.LONG ? 1_000 : 25
const FIRST_SEED = Number(process.env.SEED ?? 1)

const clock = testClock('2027-03-01T09:00:00Z')
let server: TestServer

beforeAll(async () => {
  server = await startTestServer({ clock })
})
afterAll(() => server.close())

async function simulate(seed: number, without?: Safeguard) {
  const simulation = new Simulation(
    { server, clock, agent: await server.createAgent(), without },
    seed,
  )
  return { faults: await simulation.run(), ledger: simulation.ledger }
}

test(
  `three devices lose nothing and agree with the server, over ${SEEDS} seeds`,
  async ({ annotate }) => {
    const seen = { saved: 0, undone: 0, refused: 0 }
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      const { faults, ledger } = await simulate(seed)
      expect(faults, `SEED=${seed}`).toEqual([])
      seen.saved += ledger.saved.size
      seen.undone += ledger.undone.size
      seen.refused += ledger.shownAsRefused.size
    }
    await annotate(`Edits: ${JSON.stringify(seen)}`)
    expect(seen.saved).toBeGreaterThan(20 * SEEDS)
    expect(Math.min(seen.undone, seen.refused)).toBeGreaterThan(0)
  },
  SEEDS * 10_000,
)

test.each<Safeguard>(['edit ids', 'delete markers', 'field stamps'])(
  'the simulation fails without %s',
  async (safeguard) => {
    let faults: string[] = []
    for (let seed = 1; seed <= 100 && faults.length === 0; seed++) {
      faults = (await simulate(seed, safeguard)).faults
    }
    expect(faults).not.toEqual([])
  },
  300_000,
)
