import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  type Change,
  type Pull,
  RECORD_KINDS,
  type RecordKind,
  RefusalError,
  type Row,
  rowsOf,
} from '@agent-deal/shared'
import { StorageError } from '@/services/storage'
import type { HeldChanges, QueuedEdit } from '@/services/sync'
import { ok, signIn } from '../../../backend/test/support'
import { FAULTS, Network, TestDevice } from '../support'
import { type Chance, chanceFrom } from './chance'
import { brokenRules, Ledger } from './Ledger'
import { openingChanges, randomChanges } from './randomChanges'
import { watchedWire, type World } from './watchedWire'

const STEPS = 80
const TEN_MINUTES_MS = 600_000
const CLOCK_ERRORS = [-TEN_MINUTES_MS, 0, TEN_MINUTES_MS]

interface Actor {
  device: TestDevice
  clockError: number
  busy: boolean
  killed: boolean
  held?: { changes: HeldChanges; editIds: string[] }
}

/** Three devices of one agent, on a bad day. The same seed makes the same choices. */
export class Simulation {
  readonly ledger = new Ledger()
  private readonly chance: Chance
  private readonly actors: Actor[] = []
  private readonly faults: string[] = []
  private calm = true

  constructor(
    private readonly world: World,
    seed: number,
  ) {
    this.chance = chanceFrom(seed)
  }

  /** What went wrong. Empty when nothing did. */
  async run(): Promise<string[]> {
    for (let count = 0; count < 3; count++) this.actors.push(await this.newActor())
    await this.shareOpeningDeal()
    this.calm = false
    for (let step = 0; step < STEPS; step++) await this.step(this.chance.pick(this.actors)!)
    this.calm = true

    for (const actor of [...this.actors, ...this.actors]) await this.recover(actor)
    const { api } = await signIn(this.world.server.url, this.world.agent.email)
    const pull = await ok<Pull>(api.get('/sync'))
    for (const { device } of this.actors) {
      if (device.state.unsentCount > 0) this.faults.push('A queue never emptied')
      if (!isDeepStrictEqual(byId(visibleRows(device)), byId(pull))) {
        this.faults.push('A device differs from the server')
      }
      for (const { id } of device.state.refused.flatMap(({ edits }) => edits)) {
        this.ledger.shownAsRefused.add(id)
      }
    }
    return [...this.faults, ...this.ledger.faultsIn(pull)]
  }

  private async newActor(): Promise<Actor> {
    const { server, agent, clock } = this.world
    const { percent, pick } = this.chance
    const network = new Network(watchedWire(this.world, this.ledger))
    const device = new TestDevice(server.url, {
      network,
      now: () => clock.now() + actor.clockError,
    })
    const actor: Actor = { device, clockError: pick(CLOCK_ERRORS)!, busy: false, killed: false }
    const mayDie = () => {
      if (this.calm || !percent(3)) return
      actor.killed = true
      device.kill()
    }
    device.disk.beforeChange = mayDie
    network.faultFor = ({ url }) => {
      // Nobody waits for a logout, so letting it through would make the run unrepeatable.
      if (url === '/auth/logout') return 'lostRequest'
      return !this.calm && percent(25) ? pick(FAULTS) : undefined
    }
    network.beforeReply = async () => {
      mayDie()
      if (this.calm || !percent(20)) return
      const other = pick(this.actors)!
      await (other.busy ? this.edit(other) : this.step(other))
    }
    await device.start()
    await device.signIn(agent)
    return actor
  }

  /** Every device starts with the same rows, so that their edits collide. */
  private async shareOpeningDeal() {
    const { device } = this.actors[0]!
    const changes = openingChanges()
    await device.save(...changes)
    this.noteSaved(device, changes)
    await device.sync()
    const document = { id: randomUUID(), dealId: changes[0]!.dealId, type: 'other', pageCount: 1 }
    await ok(this.world.agent.api.post('/documents', document))
    for (const actor of this.actors) await actor.device.sync()
  }

  private async step(actor: Actor) {
    const { device } = actor
    const { below, percent, pick } = this.chance
    // Minutes pass, so that access tokens really expire.
    this.world.clock.advance(percent(5) ? TEN_MINUTES_MS : below(20_000))
    actor.busy = true
    const roll = below(100)
    if (actor.killed || roll < 4) await this.restart(actor)
    else if (device.session.status !== 'signedIn') await this.signInAgain(device)
    else if (roll < 50) await this.edit(actor)
    else if (roll < 57) await this.endHold(actor)
    else if (roll < 62) device.network.offline = !device.network.offline && percent(70)
    else if (roll < 66) device.disk.full = !device.disk.full && percent(30)
    else if (roll < 71) actor.clockError = pick(CLOCK_ERRORS)!
    else if (roll < 72 && percent(30)) await this.endEverySignIn()
    else await device.sync()
    actor.busy = false
    if (!actor.killed) this.faults.push(...onScreenFaults(device))
  }

  private async restart(actor: Actor) {
    Object.assign(actor, { killed: false, held: undefined })
    await actor.device.start()
  }

  private async signInAgain(device: TestDevice) {
    await device.signIn(this.world.agent).catch(() => undefined)
  }

  private async endEverySignIn() {
    const { server, agent } = this.world
    await server.db.deleteFrom('signIns').where('userId', '=', agent.id).execute()
  }

  private async edit(actor: Actor) {
    const { device } = actor
    if (actor.killed || device.state.loaded === 'nothing') return
    const changes = randomChanges(this.chance, device.state.files.all())
    try {
      if (this.chance.percent(15)) await this.hold(actor, changes)
      else {
        await device.save(...changes)
        this.noteSaved(device, changes)
      }
    } catch (error) {
      if (!(error instanceof RefusalError || error instanceof StorageError)) throw error
    }
  }

  private async hold(actor: Actor, changes: Change[]) {
    actor.held?.changes.keep()
    const held = actor.device.stores.records.hold(changes, () => {})
    await held.saved
    actor.held = { changes: held, editIds: this.noteSaved(actor.device, changes) }
  }

  private async endHold(actor: Actor) {
    const { held } = actor
    actor.held = undefined
    if (!held || this.chance.percent(50)) return held?.changes.keep()
    const undone = await held.changes.undo().catch(() => undefined)
    const outcome = undone === undefined ? this.ledger.maybeUndone : this.ledger.undone
    if (undone !== false) for (const id of held.editIds) outcome.add(id)
  }

  /** A save that resolved must be on the disk, which is where the ledger learns of it. */
  private noteSaved(device: TestDevice, changes: Change[]) {
    const added = [...device.disk.entries]
      .filter(([key]) => key.includes('/edit/'))
      .map(([, text]) => JSON.parse(text) as QueuedEdit)
      .filter(({ id }) => !this.ledger.saved.has(id))
    if (added.length !== changes.length) this.faults.push('A save was not on the disk')
    for (const edit of added) this.ledger.saved.set(edit.id, edit)
    return added.map(({ id }) => id)
  }

  private async recover(actor: Actor) {
    const { device } = actor
    device.network.offline = false
    device.disk.full = false
    if (actor.killed) await this.restart(actor)
    device.stores.records.endHolds()
    await device.sync()
    if (device.session.status !== 'signedIn') await device.signIn(this.world.agent)
  }
}

type Rows = Pick<Pull, RecordKind>

function visibleRows(device: TestDevice) {
  const files = device.state.files.all()
  const lists = RECORD_KINDS.map((kind) => [kind, files.flatMap((file) => rowsOf(file, kind))])
  return Object.fromEntries(lists) as Rows
}

function byId(rows: Rows) {
  return new Map(RECORD_KINDS.flatMap((kind): Row[] => rows[kind]).map((row) => [row.id, row]))
}

function onScreenFaults(device: TestDevice) {
  return [...brokenRules(visibleRows(device))].map((rule) => `On screen: ${rule}`)
}
