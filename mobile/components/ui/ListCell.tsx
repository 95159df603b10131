import { Platform, View, type ViewProps, type ViewStyle } from 'react-native'

/**
 * A `FlashList` reuses its cells out of order. Phones read them by position, but a browser's Tab
 * key and screen reader follow the document unless each cell gives its place (see index.html).
 */
export function ListCell({ index, style, ...props }: ViewProps & { index: number }) {
  const inBrowser = Platform.OS === 'web' && {
    dataSet: { listCell: true },
    style: [style, { readingOrder: String(index) } as ViewStyle],
  }
  return <View {...props} style={style} {...inBrowser} />
}
