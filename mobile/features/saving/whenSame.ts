import type { DealFile } from '@agent-deal/shared'

type Props = { file: DealFile }

/**
 * For `memo`: skips a redraw unless these parts of the file, or another prop, changed. The
 * component then holds an older file, so it must read nothing else from it.
 */
export function whenSame(...parts: (keyof DealFile)[]) {
  return <Given extends Props>({ file, ...before }: Given, next: Given): boolean =>
    parts.every((part) => file[part] === next.file[part]) &&
    Object.entries(before).every(([name, value]) => value === next[name as keyof Given])
}
