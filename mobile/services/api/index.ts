export * from './ApiError'
export * from './authApi'
export * from './signedInApi'
export * from './transport'
