export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const

export const radius = { input: 10, card: 14, sheet: 22, pill: 999 } as const

export const sizes = {
  touch: 44,
  input: 48,
  button: 52,
  contentWidth: 720,
  dialogWidth: 480,
} as const
