import {
  countOf,
  type DealFile,
  DOCUMENT_TYPE_LABELS,
  documentsOf,
  localDateOf,
  shortDate,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Divider, ListRow, Section, Text } from '@/components/ui'
import { spacing } from '@/constants'
import { whenSame } from '@/features/saving'
import { useToday } from '@/hooks'
import { useLocalDocuments } from '@/stores'
import { UploadChip, UploadFailure } from './UploadStatus'

export const DocumentSection = memo(function DocumentSection({ file }: { file: DealFile }) {
  const today = useToday()
  const documents = documentsOf(
    file,
    useLocalDocuments().filter(({ unfiled }) => !unfiled),
  )
  const capture = () => router.navigate(`/deals/${file.id}/capture`)

  return (
    <Section title="Documents" action={{ label: 'Capture', icon: 'camera', onPress: capture }}>
      <Card flush={documents.length > 0}>
        {documents.length === 0 && (
          <Text tone="secondary">No documents yet. Photograph one to file it here.</Text>
        )}
        {documents.map((document, index) => {
          const filedOn = shortDate(localDateOf(Date.parse(document.createdAt)), today)
          return (
            <View key={document.id}>
              {index > 0 && <Divider />}
              <ListRow
                icon="fileText"
                title={DOCUMENT_TYPE_LABELS[document.type]}
                subtitle={`${countOf(document.pageCount, 'page')} · ${filedOn}`}
                trailing={<UploadChip state={document.uploadState} />}
                onPress={() => router.navigate(`/documents/${document.id}`)}
              />
              {document.uploadState === 'failed' && (
                <View style={styles.failure}>
                  <UploadFailure document={document} />
                </View>
              )}
            </View>
          )
        })}
      </Card>
    </Section>
  )
}, whenSame('documents'))

const styles = StyleSheet.create({ failure: { margin: spacing.sm, marginTop: 0 } })
