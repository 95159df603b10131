import type * as Phone from './systemSettings'

export const canOpenSystemSettings: typeof Phone.canOpenSystemSettings = false

export const openSystemSettings: typeof Phone.openSystemSettings = async () => {}
