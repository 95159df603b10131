export * from './DeviceDisk'
export * from './network'
export * from './TestDevice'
