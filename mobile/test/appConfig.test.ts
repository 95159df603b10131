import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { Platform } from 'react-native'

type Attributes = { $: Record<string, string> }

/** The native project's settings, as `expo prebuild` would write them. */
function introspect() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
  const options = { cwd: join(__dirname, '..'), env: { ...process.env, EXPO_OFFLINE: '1' } }
  return JSON.parse(execFileSync(process.execPath, command, options).toString())._internal
    .modResults
}

if (Platform.OS === 'ios') {
  test('iOS asks for the camera only, has no push entitlement, and opens our links', () => {
    const { infoPlist, entitlements } = introspect().ios
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))
    expect(asked).toEqual(['NSCameraUsageDescription'])
    expect(infoPlist.NSCameraUsageDescription).toContain('photograph documents')
    expect(infoPlist.UIBackgroundModes).toBeUndefined()
    expect(entitlements).toEqual({})
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('agentdeal')
  })
} else {
  test('Android asks for no unused permission, backs nothing up, and has room for years', () => {
    const { manifest, gradleProperties } = introspect().android
    const permissions: Attributes[] = manifest.manifest['uses-permission']
    const named = (removed: boolean) =>
      permissions
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name']?.split('.').pop())
    expect(named(false).sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE'])
    expect(named(true)).toContain('RECORD_AUDIO')
    expect(manifest.manifest.application[0].$['android:allowBackup']).toBe('false')
    expect(gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
    )
  })
}
