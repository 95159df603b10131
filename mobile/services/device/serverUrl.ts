export function serverUrl(): string {
  const url = (process.env.EXPO_PUBLIC_API_URL as string | undefined)?.trim()
  if (!url) throw new Error('This build has no server address. Build it with EXPO_PUBLIC_API_URL.')
  return url.replace(/(\/api)?\/*$/, '')
}
