export { AgendaScreen } from './AgendaScreen'
export { useAgendaBadge } from './useAgendaBadge'
