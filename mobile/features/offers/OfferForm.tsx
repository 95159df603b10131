import {
  addOffer,
  buyerName,
  changedFields,
  CONTINGENCY_LABELS,
  type DealFile,
  deleteChild,
  FINANCING_LABELS,
  findRow,
  type Offer,
  offerFormSchema,
  putOffer,
  typedOfferOf,
} from '@agent-deal/shared'
import {
  ChoiceField,
  confirm,
  DateField,
  DateTimeField,
  FormError,
  FormScreen,
  goBack,
  IconButton,
  Notice,
  submitWith,
  Text,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/ui'
import { saveAtOnce } from '@/features/saving'
import { newId, records } from '@/stores'

const choicesOf = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }))

const FINANCING = choicesOf(FINANCING_LABELS)
const CONTINGENCIES = choicesOf(CONTINGENCY_LABELS)

/** `opened` is the stored offer as it was when the form opened, and is absent for a new one. */
export function OfferForm({ file, opened }: { file: DealFile; opened?: Offer }) {
  const form = useSchemaForm(offerFormSchema, typedOfferOf(opened))
  const { control, formState } = form
  const allowLeaving = useLeaveGuard(formState.isDirty)
  const current = opened && findRow(file, 'offers', opened.id)
  const back = `/deals/${file.id}` as const

  function leave() {
    allowLeaving()
    goBack(back)
  }

  const save = submitWith(form, async (values) => {
    const changed = opened && current && changedFields(opened, values)
    if (!changed) await records.save([addOffer({ id: newId(), dealId: file.id }, values)])
    else if (Object.keys(changed).length > 0) await records.save([putOffer(current, changed)])
    leave()
  })

  async function remove(offer: Offer) {
    const confirmed = await confirm({
      title: `Delete the offer from ${buyerName(offer)}?`,
      message: "Its counters go with it. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    })
    if (!confirmed) return
    leave()
    await saveAtOnce([deleteChild('offers', offer)])
  }

  return (
    <FormScreen
      title={opened ? 'Edit offer' : 'New offer'}
      back={back}
      saving={formState.isSubmitting}
      onSave={save}
      actions={
        current && (
          <IconButton
            icon="trash"
            tone="danger"
            label="Delete offer"
            onPress={() => remove(current)}
          />
        )
      }
      footer={<FormError control={control} />}
    >
      <Text tone="secondary" numberOfLines={2}>
        {file.deal.address}
      </Text>
      {opened && !current && (
        <Notice tone="warning" message="This offer was deleted. Saving adds it as a new one." />
      )}
      {current?.status === 'accepted' && (
        <Notice message="This offer was accepted. To change the contract price, edit the deal." />
      )}
      <TextField
        control={control}
        name="buyerLabel"
        label="Buyer"
        autoCapitalize="words"
        autoFocus={!opened}
      />
      <TextField control={control} name="price" label="Price" kind="money" />
      <TextField control={control} name="concessions" label="Seller concessions" kind="money" />
      <ChoiceField control={control} name="financing" label="Financing type" choices={FINANCING} />
      <TextField control={control} name="earnestMoney" label="Earnest money" kind="money" />
      <ChoiceField
        control={control}
        name="contingencies"
        label="Contingencies"
        choices={CONTINGENCIES}
        multiple
      />
      <DateField control={control} name="proposedCloseOn" label="Proposed close date" />
      <DateTimeField control={control} name="expiresAt" label="Expires" />
    </FormScreen>
  )
}
