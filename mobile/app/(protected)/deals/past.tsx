export { PastDealsScreen as default } from '@/features/deals'
