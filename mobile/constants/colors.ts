const dark = {
  canvas: '#000000',
  card: '#0C1220',
  panel: '#101828',
  border: '#FFFFFF12',
  /** The edge of an input or checkbox, which must stand out more than a card's. */
  outline: '#5B6B82',
  scrim: '#000000B3',
  accent: '#0EA5E9',
  /** Text and icons on an accent, danger or success fill. */
  onFill: '#000000',
  heading: '#F1F5F9',
  body: '#CBD5E1',
  secondary: '#94A3B8',
  danger: '#F87171',
  warning: '#FBBF24',
  success: '#34D399',
}

export type Colors = typeof dark

const light: Colors = {
  canvas: '#EAEEF3',
  card: '#FFFFFF',
  panel: '#F1F4F8',
  border: '#D5DBE4',
  outline: '#78879C',
  scrim: '#0F172A80',
  accent: '#0354D1',
  onFill: '#FFFFFF',
  heading: '#0F172A',
  body: '#1E293B',
  secondary: '#475569',
  danger: '#B42318',
  warning: '#92400E',
  success: '#166534',
}

export const palettes = { dark, light }

export type Scheme = keyof typeof palettes

/** The colours that text and icons may take. */
export type Tone =
  'heading' | 'body' | 'secondary' | 'accent' | 'danger' | 'warning' | 'success' | 'onFill'

/** A colour at 10%, to go behind the same colour as text. */
export const tint = (color: string) => `${color}1A`
