// Redraws mobile/assets from the brand mark: npx tsx scripts/drawIcons.ts
import { join } from 'node:path'
import sharp from 'sharp'
import { BRAND_MARK } from '../mobile/constants/brandMark'
import { palettes } from '../mobile/constants/colors'
import { MOBILE } from './support/paths'

const { dark, light } = palettes
const WHITE = { accent: '#FFFFFF', heading: '#FFFFFF' }

interface Drawing {
  pixels: number
  /** The share of the picture's width that the mark's grid takes. */
  scale: number
  colors: typeof WHITE
  tile?: 'square' | 'rounded'
}

const DRAWINGS: Record<string, Drawing> = {
  icon: { pixels: 1024, scale: 0.7, colors: dark, tile: 'square' },
  // Android may mask all but the middle 61% of these two.
  'adaptive-icon': { pixels: 1024, scale: 0.5, colors: dark },
  'monochrome-icon': { pixels: 1024, scale: 0.5, colors: WHITE },
  'notification-icon': { pixels: 96, scale: 1, colors: WHITE },
  'splash-dark': { pixels: 512, scale: 1, colors: dark },
  'splash-light': { pixels: 512, scale: 1, colors: light },
  favicon: { pixels: 96, scale: 0.85, colors: dark, tile: 'rounded' },
}

function toSvg({ pixels, scale, colors, tile }: Drawing): string {
  const side = 24 / scale
  const margin = (side - 24) / 2
  const corner = tile === 'rounded' ? side / 5 : 0
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <rect width="100%" height="100%" rx="${corner}" fill="${tile ? dark.card : 'none'}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke-width="${BRAND_MARK.strokeWidth}"
       stroke-linecap="round" stroke-linejoin="round">
      <path d="${BRAND_MARK.house}" stroke="${colors.accent}"/>
      <path d="${BRAND_MARK.tick}" stroke="${colors.heading}"/>
    </g>
  </svg>`
}

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  const picture = sharp(Buffer.from(toSvg(drawing)))
  // The App Store refuses an icon with an alpha channel.
  if (drawing.tile === 'square') picture.removeAlpha()
  await picture.png({ compressionLevel: 9 }).toFile(join(MOBILE, 'assets', `${name}.png`))
}
