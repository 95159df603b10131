export { OfferEditScreen as default } from '@/features/offers'
