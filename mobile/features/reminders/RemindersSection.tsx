import { Card, Field, MomentInput, Notice, Section, SwitchRow } from '@/components/ui'
import { showFailure } from '@/features/saving'
import { askToNotify } from '@/services/device/notifications'
import { openSystemSettings } from '@/services/device/systemSettings'
import { saveSettings, useReminderState } from './reminderSettings'

async function switchReminders(wanted: boolean) {
  const refused = wanted && !(await askToNotify())
  useReminderState.setState({ refused })
  await saveSettings({ enabled: wanted && !refused })
}

export function RemindersSection() {
  const { settings, refused, failure } = useReminderState()
  return (
    <Section title="Reminders">
      <Card>
        <SwitchRow
          bare
          label="Morning reminder"
          hint="On days with something due or overdue, or a key date tomorrow."
          value={settings.enabled}
          onChange={(wanted) => void switchReminders(wanted).catch(showFailure)}
        />
        {settings.enabled && (
          <Field label="Remind me at">
            <MomentInput
              mode="time"
              label="Remind me at"
              value={settings.time}
              clearable={false}
              onChange={(time) => void saveSettings({ time }).catch(showFailure)}
            />
          </Field>
        )}
      </Card>
      {refused && (
        <Notice
          tone="warning"
          message={`Notifications are off for Agent Deal. Allow them in your phone's settings${settings.enabled ? '' : ', then switch this on'}.`}
          action={{
            label: 'Open settings',
            onPress: () => void openSystemSettings().catch(showFailure),
          }}
        />
      )}
      {!!failure && <Notice tone="danger" message={`Reminders couldn't be set. ${failure}`} />}
    </Section>
  )
}
