import { toByteArray } from 'base64-js'
import { createStore, delMany, get, keys, set } from 'idb-keyval'
import type * as phone from './pageFiles'

// A browser's camera gives each photo as a data URL, and that is what is kept.
const store = createStore('agent-deal-pages', 'pages')

const bytesOf = (dataUrl: string) => toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1))

export const pageFiles: typeof phone.pageFiles = (userId) => {
  const prefix = `${userId}/`
  const uri = (name: string) => get<string>(prefix + name, store)

  return {
    async keep(name, photoUri) {
      await set(prefix + name, photoUri, store)
      return bytesOf(photoUri).length
    },
    async names() {
      const own = (await keys<string>(store)).filter((key) => key.startsWith(prefix))
      return own.map((key) => key.slice(prefix.length))
    },
    async body(name) {
      const dataUrl = await uri(name)
      return dataUrl === undefined ? undefined : bytesOf(dataUrl)
    },
    uri,
    remove: (names) =>
      delMany(
        names.map((name) => prefix + name),
        store,
      ),
  }
}

export const forgetPhotos: typeof phone.forgetPhotos = () => undefined
