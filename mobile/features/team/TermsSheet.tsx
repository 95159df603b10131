import {
  amountAsTyped,
  blankAs,
  dateField,
  fullDate,
  perDealFeeField,
  splitField,
  type UserProfile,
} from '@agent-deal/shared'
import * as z from 'zod'
import {
  DateField,
  FormSheet,
  Section,
  showToast,
  Text,
  TextField,
  useSchemaForm,
} from '@/components/ui'
import { useToday } from '@/hooks'
import { describeTerms, EFFECTIVE_ON_HINT, nameOf } from './agentLabels'
import { useTeamChanges } from './useTeam'

const formSchema = z.object({
  splitPct: splitField,
  perDealFee: blankAs(0, perDealFeeField),
  effectiveOn: dateField,
})

export function TermsSheet({ agent, onClose }: { agent: UserProfile; onClose: () => void }) {
  const team = useTeamChanges()
  const form = useSchemaForm(formSchema, {
    splitPct: String(agent.splitPct),
    perDealFee: amountAsTyped(agent.perDealFee),
    effectiveOn: useToday(),
  })
  const { control } = form

  async function save(terms: z.output<typeof formSchema>) {
    if (!form.formState.isDirty) return
    await team.change(agent.id, terms)
    showToast({ message: `Saved the terms for ${nameOf(agent)}` })
  }

  return (
    <FormSheet title={`Terms for ${nameOf(agent)}`} form={form} onSave={save} onClose={onClose}>
      <TextField control={control} name="splitPct" label="Agent's split" kind="percent" />
      <TextField
        control={control}
        name="perDealFee"
        label="Per-deal fee"
        kind="money"
        hint="Annual caps are not applied."
      />
      <DateField
        control={control}
        name="effectiveOn"
        label="Applies from"
        clearable={false}
        hint={EFFECTIVE_ON_HINT}
      />
      {agent.termsHistory.length > 1 && (
        <Section title="History">
          {agent.termsHistory.map(({ effectiveOn, ...terms }) => (
            <Text key={effectiveOn ?? ''} variant="small">
              From {effectiveOn ? fullDate(effectiveOn) : 'the start'}: {describeTerms(terms)}
            </Text>
          ))}
        </Section>
      )}
    </FormSheet>
  )
}
