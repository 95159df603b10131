import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Image, ScrollView, StyleSheet, View } from 'react-native'
import { ErrorState, LoadingState } from '@/components/ui'
import { uploads } from '@/stores'

const ZOOM = 2.5
/** Long enough to leaf back, short enough that photos don't pile up in memory. */
const KEPT_MS = 30_000

interface PageViewProps {
  documentId: string
  page: number
  /** A page's file is removed once it is uploaded, so its address changes with this. */
  onDevice: boolean
  zoomed: boolean
}

export function PageView({ documentId, page, onDevice, zoomed }: PageViewProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const { data, error, refetch } = useQuery({
    queryKey: ['page', documentId, page, onDevice],
    queryFn: () => uploads.pageUri(documentId, page),
    staleTime: Infinity,
    gcTime: KEPT_MS,
  })
  if (error) return <ErrorState message={error.message} onRetry={() => void refetch()} />
  if (!data) return <LoadingState label={`Loading page ${page}`} />

  const scale = zoomed ? ZOOM : 1
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView>
        <ScrollView horizontal tabIndex={zoomed ? 0 : undefined}>
          <Image
            accessible
            accessibilityLabel={`Page ${page}`}
            source={{ uri: data }}
            resizeMode="contain"
            style={{ width: frame.width * scale, height: frame.height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1 } })
