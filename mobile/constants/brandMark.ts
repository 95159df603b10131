/** A house with a tick in it, as strokes on a 24 by 24 grid. The app's icons are drawn from it. */
export const BRAND_MARK = {
  house: 'M3.5 10.4 12 3.2l8.5 7.2v8.4a2 2 0 0 1-2 2h-13a2 2 0 0 1-2-2z',
  tick: 'm8.3 13.4 2.7 2.7 4.9-5.2',
  strokeWidth: 1.9,
}
