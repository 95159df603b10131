import axios, { type AxiosAdapter } from 'axios'
import { Directory, File, Paths } from 'expo-file-system'
import { Linking } from 'react-native'
import { newId, unsentWork } from '@/stores'
import {
  act,
  createAccounts,
  goOffline,
  goOnline,
  openApp,
  press,
  restartApp,
  screen,
  serverAs,
  setAppState,
  waitFor,
} from './support'

const mockCamera = { allowed: true, running: 0, takePicture: jest.fn() }

jest.mock('expo-camera/build/ExpoCameraManager', () => {
  const permission = async () => ({ granted: mockCamera.allowed })
  return { getCameraPermissionsAsync: permission, requestCameraPermissionsAsync: permission }
})
jest.mock('expo-camera/build/ExpoCamera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react')
  return function NativeCamera({ ref, onCameraReady }: { ref: unknown; onCameraReady(): void }) {
    useImperativeHandle(ref, () => mockCamera)
    useEffect(() => {
      mockCamera.running++
      onCameraReady()
      return () => void mockCamera.running--
    }, [onCameraReady])
    return null
  }
})

const JPEG =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKpAB//Z'

// React Native's networking reads a `{ uri }` body from its file. Node's does not.
const send = axios.defaults.adapter as AxiosAdapter
jest.mock('@/services/api/transport', () => {
  const { createTransport } = jest.requireActual('@/services/api/transport')
  const adapter: AxiosAdapter = (request) => mockSendFile(request)
  return { createTransport: (defaults: object) => createTransport({ ...defaults, adapter }) }
})
const mockSendFile: AxiosAdapter = async (request) => {
  const uri: string | undefined = request.data?.uri
  return send(uri ? { ...request, data: Buffer.from(await new File(uri).bytes()) } : request)
}

beforeEach(() => {
  mockCamera.allowed = true
  mockCamera.takePicture.mockImplementation(async () => {
    const photo = new File(Paths.cache, `${newId()}.jpg`)
    photo.write(new Uint8Array(Buffer.from(JPEG, 'base64')))
    return { uri: photo.uri }
  })
})

async function openCaptureFromDeal() {
  const { agent } = await createAccounts()
  const deal = await serverAs(agent).put('deals', { address: '12 Oak St' })
  await openApp(`/deals/${deal.id}`, agent)
  await press('Capture')
  return { agent, deal }
}

async function photograph(count: number) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled())
  for (let taken = 0; taken < count; taken++) await press('Take photo')
}

test("pages wait in the app's own files through a restart, then upload and open", async () => {
  const { agent, deal } = await openCaptureFromDeal()
  const kept = new Directory(Paths.document, 'pages', agent.id)
  await goOffline()
  await photograph(2)
  await press('Next')
  expect(mockCamera.running).toBe(0)
  await press('Addendum', 'radio')
  await press('Save')
  await screen.findByText('Filed to 12 Oak St')
  await restartApp(`/deals/${deal.id}`)
  await screen.findByText('Queued')
  expect(kept.list()).toHaveLength(2)
  expect(Paths.cache.list()).toEqual([])

  await goOnline()
  await screen.findByText('Done')
  await waitFor(() => expect(kept.list()).toEqual([]))
  await press(/Addendum/)
  expect((await screen.findByLabelText('Page 1')).props.source.uri).toMatch(/^data:image\/jpeg/)
})

test('ten pages at most, any can be retaken, and leaving them asks first', async () => {
  await openCaptureFromDeal()
  await photograph(10)
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled()
  await press('Check page 3')
  await press('Retake')
  await screen.findByText('Retake page 3')
  await photograph(1)
  await press('Back')
  await press('Keep them')
  expect(unsentWork().pages).toBe(10)
  await press('Back')
  await press('Discard')
  await waitFor(() => expect(unsentWork().pages).toBe(0))
  expect(mockCamera.running).toBe(0)
})

test('a full disk says so and keeps the pages on screen', async () => {
  await openCaptureFromDeal()
  await photograph(1)
  await press('Next')
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'))
  await press('Save')
  await screen.findByText(/Not saved.*storage is full/)
  expect(screen.queryByText(/Filed to/)).toBeNull()
  await press('Save')
  await screen.findByText('Done')
})

test('a denied camera leads to Settings, and works on returning from there', async () => {
  mockCamera.allowed = false
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await openApp('/capture', (await createAccounts()).agent)
  await press('Open settings')
  expect(openSettings).toHaveBeenCalled()
  mockCamera.allowed = true
  await act(async () => setAppState('active'))
  await waitFor(() => expect(mockCamera.running).toBe(1))
})
