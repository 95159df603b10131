export * from './cents'
export * from './formatMoney'
