import { Button } from '../Button'
import { ListRow } from '../ListRow'
import { Text } from '../Text'
import { closeDialogs, useDialogs } from './dialogs'
import { Sheet } from './Sheet'

export function DialogHost() {
  const { menu, question } = useDialogs()
  return (
    <>
      {menu && (
        <Sheet flush title={menu.title} onClose={closeDialogs}>
          {menu.actions.map(({ label, hint, icon, destructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={hint}
              icon={icon}
              tone={destructive ? 'danger' : undefined}
              onPress={() => {
                closeDialogs()
                onPress()
              }}
            />
          ))}
        </Sheet>
      )}
      {question && (
        <Sheet
          title={question.title}
          onClose={() => question.answer(false)}
          footer={
            <>
              <Button
                label={question.confirmLabel}
                variant={question.destructive ? 'danger' : 'primary'}
                onPress={() => question.answer(true)}
              />
              <Button
                label={question.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => question.answer(false)}
              />
            </>
          }
        >
          {!!question.message && <Text>{question.message}</Text>}
        </Sheet>
      )}
    </>
  )
}
