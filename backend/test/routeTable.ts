import { randomUUID } from 'node:crypto'
import { FIRST_CURSOR, PAGE_TYPE } from '@agent-deal/shared'
import sharp from 'sharp'
import { resetLinkFor } from '../src/services/operator'
import { ok, signIn, tokenIn, uniqueEmail, type TestServer, type TestUser } from './support'

/** Whom a route serves. `owner` and `ownAdmin` mean that the request names someone's record. */
export type Audience = 'anyone' | 'signedIn' | 'agents' | 'owner' | 'admins' | 'ownAdmin'

export interface Call {
  path: string
  body?: unknown
  headers?: Record<string, string>
}

export interface Scene {
  server: TestServer
  owner: TestUser
}

export interface RouteRow {
  audience: Audience
  /** Sets up what the route needs, and gives a request that succeeds for its audience. */
  call(scene: Scene): Call | Promise<Call>
}

export const stamped = (fields: object) => ({ ...fields, updatedAt: new Date().toISOString() })

async function create(owner: TestUser, kind: string, fields: object): Promise<string> {
  const id = randomUUID()
  await ok(owner.api.put(`/${kind}/${id}`, stamped(fields)))
  return id
}

export const newDeal = (owner: TestUser) => create(owner, 'deals', { address: '12 Private Lane' })
export const newTask = async (owner: TestUser) =>
  create(owner, 'tasks', { dealId: await newDeal(owner), title: 'Private task' })
export const newOffer = async (owner: TestUser) =>
  create(owner, 'offers', { dealId: await newDeal(owner), buyerLabel: 'Private', price: 400_000 })
const newCounter = async (owner: TestUser) =>
  create(owner, 'counters', { offerId: await newOffer(owner), price: 410_000 })

const newCode = async (owner: TestUser, dealId?: string) =>
  create(owner, 'lockbox', {
    dealId: dealId ?? (await newDeal(owner)),
    code: '0042',
    locationNote: 'Private gate',
    validFrom: '2020-01-01T00:00:00Z',
    validUntil: '2100-01-01T00:00:00Z',
  })

const documentBody = async (owner: TestUser) => {
  return { id: randomUUID(), dealId: await newDeal(owner), type: 'addendum', pageCount: 1 }
}

async function newDocument(owner: TestUser): Promise<string> {
  const body = await documentBody(owner)
  await ok(owner.api.post('/documents', body))
  return body.id
}

async function pageUpload({ owner }: Scene) {
  const blank = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  return {
    path: `/documents/${await newDocument(owner)}/pages/1`,
    body: await blank.jpeg().toBuffer(),
    headers: { 'content-type': PAGE_TYPE },
  }
}

const fixed = (audience: Audience, path: string, body?: object): RouteRow => ({
  audience,
  call: () => ({ path, body }),
})

const forAnyone = (
  path: string,
  bodyFor: (scene: Scene) => object | Promise<object>,
): RouteRow => ({
  audience: 'anyone',
  call: async (scene) => ({ path, body: await bodyFor(scene) }),
})

function recordRoutes(kind: string, make: (owner: TestUser) => Promise<string>, change?: object) {
  const row = (body?: object): RouteRow => ({
    audience: 'owner',
    call: async ({ owner }) => ({
      path: `/${kind}/${await make(owner)}`,
      body: body && stamped(body),
    }),
  })
  return { ...(change && { [`PUT /${kind}/:id`]: row(change) }), [`DELETE /${kind}/:id`]: row() }
}

async function spareLink({ server }: Scene) {
  const { email } = (await server.createBrokerage()).admin
  return { token: tokenIn((await resetLinkFor(server.context, email)).url) }
}

async function spareSignIn({ server, owner }: Scene) {
  return { refreshToken: (await signIn(server.url, owner.email)).refreshToken }
}

/** Every route of the API. The access and bad-input tests run each row, and fail on a missing one. */
export const ROUTE_TABLE: Record<string, RouteRow> = {
  'GET /health': fixed('anyone', '/health'),
  'GET /openapi.json': fixed('anyone', '/openapi.json'),

  'POST /auth/login': forAnyone('/auth/login', ({ owner: { email, password } }) => ({
    email,
    password,
  })),
  'POST /auth/refresh': forAnyone('/auth/refresh', spareSignIn),
  'POST /auth/logout': forAnyone('/auth/logout', spareSignIn),
  'POST /auth/forgot': forAnyone('/auth/forgot', ({ owner: { email } }) => ({ email })),
  'POST /auth/link': forAnyone('/auth/link', spareLink),
  'POST /auth/set-password': forAnyone('/auth/set-password', async (scene) => ({
    ...(await spareLink(scene)),
    password: 'a new long password',
  })),

  'GET /team': fixed('admins', '/team'),
  'POST /team/invite': {
    audience: 'admins',
    call: () => ({
      path: '/team/invite',
      body: { email: uniqueEmail('invited'), splitPct: 70, perDealFee: 500 },
    }),
  },
  'PATCH /team/:id': {
    audience: 'ownAdmin',
    call: ({ owner }) => ({ path: `/team/${owner.id}`, body: { splitPct: 99 } }),
  },
  'PATCH /brokerage': fixed('admins', '/brokerage', { franchiseFeePct: 7 }),

  'GET /sync': fixed('signedIn', '/sync'),
  'POST /sync': fixed('agents', '/sync', { edits: [], since: FIRST_CURSOR }),
  ...recordRoutes('deals', newDeal, { city: 'Salem' }),
  ...recordRoutes('tasks', newTask, { done: true }),
  ...recordRoutes('offers', newOffer, { concessions: 5_000 }),
  ...recordRoutes('counters', newCounter, { note: 'Firm' }),

  ...recordRoutes('documents', newDocument),
  'POST /documents': {
    audience: 'owner',
    call: async ({ owner }) => ({ path: '/documents', body: await documentBody(owner) }),
  },
  'PUT /documents/:id/pages/:n': { audience: 'owner', call: pageUpload },
  'GET /documents/:id/pages/:n': {
    audience: 'owner',
    async call(scene) {
      const { path, body, headers } = await pageUpload(scene)
      await ok(scene.owner.api.put(path, body, headers))
      return { path }
    },
  },

  ...recordRoutes('lockbox', newCode, { code: '7777' }),
  'GET /deals/:id/lockbox': {
    audience: 'owner',
    async call({ owner }) {
      const dealId = await newDeal(owner)
      await newCode(owner, dealId)
      return { path: `/deals/${dealId}/lockbox` }
    },
  },
}

export const ROUTES = Object.entries(ROUTE_TABLE).map(([route, row]) => {
  const [method = '', pattern = ''] = route.split(' ')
  return { route, method, pattern, ...row }
})
