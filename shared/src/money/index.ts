export * from './formatMoney'
