import {
  buyerName,
  counterFormSchema,
  counterOffer,
  type DealFile,
  formatMoney,
  type Offer,
} from '@agent-deal/shared'
import { DateField, FormSheet, TextField, useSchemaForm } from '@/components/ui'
import { newId, records } from '@/stores'

interface CounterSheetProps {
  file: DealFile
  offer: Offer
  onClose: () => void
}

export function CounterSheet({ file, offer, onClose }: CounterSheetProps) {
  const form = useSchemaForm(counterFormSchema, { price: '', closeOn: '', note: '' })
  const { control } = form
  return (
    <FormSheet
      title={`Counter ${buyerName(offer)}`}
      saveLabel="Save counter"
      form={form}
      onSave={(values) =>
        records.save([counterOffer(file, newId(), { ...values, offerId: offer.id })])
      }
      onClose={onClose}
    >
      <TextField
        control={control}
        name="price"
        label="Counter price"
        kind="money"
        hint={`They offered ${formatMoney(offer.price)}.`}
        autoFocus
      />
      <DateField control={control} name="closeOn" label="Close date" />
      <TextField control={control} name="note" label="Note" kind="multiline" />
    </FormSheet>
  )
}
