import {
  countOf,
  deleteChild,
  type Document,
  DOCUMENT_TYPE_LABELS,
  findRow,
  hasPage,
} from '@agent-deal/shared'
import type { Href } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  confirm,
  EmptyState,
  goBack,
  IconButton,
  Notice,
  Screen,
  Text,
} from '@/components/ui'
import { spacing } from '@/constants'
import { OnceKnown, saveAtOnce, showFailure } from '@/features/saving'
import { type LocalDocument, uploads, useDealFile, useLocalDocuments, useRecords } from '@/stores'
import { PageView } from './PageView'
import { RefileButton, whyUnfiled } from './UnfiledPages'
import { UploadChip, UploadFailure } from './UploadStatus'

export function DocumentScreen({ id }: { id: string }) {
  const local = useLocalDocuments().find((document) => document.id === id)
  const synced = useRecords(({ files }) => {
    const file = files.all().find((each) => findRow(each, 'documents', id))
    return file && findRow(file, 'documents', id)
  })
  const document = local ?? synced
  if (document) return <OpenDocument document={document} local={local} />
  return (
    <Screen back>
      <OnceKnown>
        <EmptyState
          icon="fileText"
          title="This document isn't here"
          message="It may have been deleted on another device."
        />
      </OnceKnown>
    </Screen>
  )
}

function OpenDocument({ document, local }: { document: Document; local?: LocalDocument }) {
  const { id, dealId, pageCount, uploadState } = document
  const address = useDealFile(dealId)?.deal.address
  const [page, setPage] = useState(1)
  const [zoomed, setZoomed] = useState(false)
  const back: Href = local?.unfiled ? '/capture' : `/deals/${dealId}`

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this document?',
      message: `Its ${countOf(pageCount, 'page')} will be removed for good.`,
      confirmLabel: 'Delete',
      destructive: true,
    })
    if (!agreed) return
    goBack(back)
    if (local?.unfiled) await uploads.discard(id).catch(showFailure)
    else await saveAtOnce([deleteChild('documents', document)])
  }

  const pager = (
    <View style={styles.row}>
      <IconButton
        icon="chevronLeft"
        label="Previous page"
        disabled={page === 1}
        onPress={() => setPage(page - 1)}
      />
      <Text variant="strong" aria-live="polite" style={styles.position}>
        Page {page} of {pageCount}
      </Text>
      <IconButton
        icon="chevronRight"
        label="Next page"
        disabled={page === pageCount}
        onPress={() => setPage(page + 1)}
      />
    </View>
  )

  return (
    <Screen
      back={back}
      scroll={false}
      title={DOCUMENT_TYPE_LABELS[document.type]}
      footer={pager}
      actions={
        <>
          <Button
            small
            variant="ghost"
            label={zoomed ? 'Fit page' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="trash" label="Delete document" onPress={remove} />
        </>
      }
    >
      <View style={styles.content}>
        {local?.unfiled ? (
          <>
            <Notice tone="warning" message={whyUnfiled(local)} />
            <RefileButton document={local} onFiled={() => goBack(back)} />
          </>
        ) : (
          <>
            <View style={styles.row}>
              <Text tone="secondary" numberOfLines={2} style={styles.address}>
                {address}
              </Text>
              <UploadChip state={uploadState} />
            </View>
            {uploadState === 'failed' && <UploadFailure document={document} />}
          </>
        )}
        {local || hasPage(document, page) ? (
          <PageView key={page} documentId={id} page={page} onDevice={!!local} zoomed={zoomed} />
        ) : (
          <EmptyState
            icon="cloudOff"
            title="This page hasn't arrived"
            message="Open the app on the device that photographed it, with a connection."
          />
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  address: { flex: 1 },
  position: { flex: 1, textAlign: 'center' },
})
