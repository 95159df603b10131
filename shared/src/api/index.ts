export * from './refusal'
export * from './sync'
