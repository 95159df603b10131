import {
  type Brokerage,
  brokerageNameField,
  brokerageSchema,
  dateField,
  franchiseFeeField,
} from '@agent-deal/shared'
import { useState } from 'react'
import * as z from 'zod'
import {
  Card,
  DateField,
  FormSheet,
  ListRow,
  Section,
  TextField,
  useSchemaForm,
} from '@/components/ui'
import { useToday } from '@/hooks'
import { api, records, useSession } from '@/stores'
import { EFFECTIVE_ON_HINT } from './agentLabels'

const formSchema = z.object({
  name: brokerageNameField,
  franchiseFeePct: franchiseFeeField,
  effectiveOn: dateField,
})

export function BrokerageSection() {
  const brokerage = useSession((state) => state.brokerage)
  const [editing, setEditing] = useState(false)
  if (!brokerage) return null
  return (
    <Section
      title="Brokerage"
      action={{ label: 'Edit', 'aria-label': 'Edit brokerage', onPress: () => setEditing(true) }}
    >
      <Card flush>
        <ListRow
          title="Franchise fee"
          subtitle="Of each deal's gross commission"
          value={`${brokerage.franchiseFeePct}%`}
        />
      </Card>
      {editing && <BrokerageSheet brokerage={brokerage} onClose={() => setEditing(false)} />}
    </Section>
  )
}

function BrokerageSheet({ brokerage, onClose }: { brokerage: Brokerage; onClose: () => void }) {
  const form = useSchemaForm(formSchema, {
    name: brokerage.name,
    franchiseFeePct: String(brokerage.franchiseFeePct),
    effectiveOn: useToday(),
  })
  const { control } = form
  const { dirtyFields } = form.formState

  async function save({ name, ...fee }: z.output<typeof formSchema>) {
    const feeChanged = dirtyFields.franchiseFeePct || dirtyFields.effectiveOn
    const data = { ...(dirtyFields.name && { name }), ...(feeChanged && fee) }
    await api({ method: 'PATCH', url: '/brokerage', data }, brokerageSchema)
    await records.sync()
  }

  return (
    <FormSheet title="Edit brokerage" form={form} onSave={save} onClose={onClose}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={control} name="franchiseFeePct" label="Franchise fee" kind="percent" />
      <DateField
        control={control}
        name="effectiveOn"
        label="Fee applies from"
        clearable={false}
        hint={EFFECTIVE_ON_HINT}
      />
    </FormSheet>
  )
}
