import { Directory, File, Paths } from 'expo-file-system'
import type { PageFiles } from '../uploads'

function deleteIfPresent(file: File) {
  if (file.exists) file.delete()
}

/** Only names are ever stored: iOS moves the app's folder when the app is updated. */
export const pageFiles: PageFiles = (userId) => {
  const folder = new Directory(Paths.document, 'pages', userId)
  const uriOf = (name: string) => {
    const file = new File(folder, name)
    return file.exists ? file.uri : undefined
  }

  return {
    async keep(name, photoUri) {
      folder.create({ intermediates: true, idempotent: true })
      const kept = new File(folder, name)
      await new File(photoUri).copy(kept)
      return kept.size
    },
    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    // React Native reads a `{ uri }` body natively, so a large photo never holds up a tap.
    async body(name) {
      const uri = uriOf(name)
      return uri === undefined ? undefined : { uri }
    },
    uri: async (name) => uriOf(name),
    remove: async (names) => names.forEach((name) => deleteIfPresent(new File(folder, name))),
  }
}

/** Removes the camera's own copies from its cache. */
export function forgetPhotos(photoUris: readonly string[]): void {
  for (const uri of photoUris) {
    try {
      deleteIfPresent(new File(uri))
    } catch {
      // The system empties that cache by itself sooner or later.
    }
  }
}
