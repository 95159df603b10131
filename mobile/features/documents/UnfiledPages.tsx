import { countOf, DOCUMENT_TYPE_LABELS } from '@agent-deal/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Notice } from '@/components/ui'
import { spacing } from '@/constants'
import { type LocalDocument, uploads, useLocalDocuments } from '@/stores'
import { FileToDealSheet } from './FileToDealSheet'

export function useUnfiledDocuments(): LocalDocument[] {
  return useLocalDocuments().filter(({ unfiled }) => unfiled)
}

export function whyUnfiled({ address }: LocalDocument): string {
  const cause = address
    ? `Not sent: it or its deal, ${address}, was deleted on another device.`
    : 'It has no deal.'
  return `${cause} This device has the only copy.`
}

export function RefileButton(props: { document: LocalDocument; onFiled?: () => void }) {
  const { id, type, pageCount } = props.document
  const [filing, setFiling] = useState(false)
  return (
    <>
      <Button small label="File to another deal" onPress={() => setFiling(true)} />
      {filing && (
        <FileToDealSheet
          pageCount={pageCount}
          initialType={type}
          save={(choice) => uploads.refile(id, choice)}
          onFiled={props.onFiled}
          onClose={() => setFiling(false)}
        />
      )}
    </>
  )
}

/** One at a time, oldest first, so that the camera keeps its room. */
export function UnfiledPages() {
  const [document, ...others] = useUnfiledDocuments()
  if (!document) return null
  const name = `${DOCUMENT_TYPE_LABELS[document.type]}, ${countOf(document.pageCount, 'page')}`
  const more = others.length > 0 ? ` (${others.length} more after this.)` : ''
  return (
    <View style={styles.unfiled}>
      <Notice
        tone="warning"
        message={`${name}. ${whyUnfiled(document)}${more}`}
        action={{ label: 'View', onPress: () => router.navigate(`/documents/${document.id}`) }}
      />
      <RefileButton key={document.id} document={document} />
    </View>
  )
}

const styles = StyleSheet.create({ unfiled: { gap: spacing.sm } })
