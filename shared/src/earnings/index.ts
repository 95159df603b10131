export * from './commission'
export * from './yearEarnings'
