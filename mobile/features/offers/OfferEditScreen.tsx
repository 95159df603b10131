import { useLocalSearchParams } from 'expo-router'
import { WithDeal, WithRow } from '@/features/saving'
import { OfferForm } from './OfferForm'

/** Without an `offerId` it adds an offer. */
export function OfferEditScreen() {
  const { id, offerId } = useLocalSearchParams<{ id: string; offerId?: string }>()
  return (
    <WithDeal isForm id={id}>
      {(file) => {
        if (!offerId) return <OfferForm file={file} />
        return (
          <WithRow file={file} kind="offers" id={offerId}>
            {(offer) => <OfferForm key={offer.id} file={file} opened={offer} />}
          </WithRow>
        )
      }}
    </WithDeal>
  )
}
