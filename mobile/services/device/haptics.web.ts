import type * as Phone from './haptics'

export const hapticTick: typeof Phone.hapticTick = () => {}
