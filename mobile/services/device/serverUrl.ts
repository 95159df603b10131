export function serverUrl(): string {
  const url = (process.env.EXPO_PUBLIC_API_URL as string | undefined)?.trim()
  if (!url) throw new Error('This build has no server address. Build it with EXPO_PUBLIC_API_URL.')
  // Android would refuse each request, and the app could only say that there is no connection.
  if (!__DEV__ && !/^https:\/\//i.test(url)) {
    throw new Error('A release build needs an EXPO_PUBLIC_API_URL that starts with https://.')
  }
  return url.replace(/(\/api)?\/*$/, '')
}
