import { LIMITS, RefusalError, startsAsJpeg } from '@agent-deal/shared'

/** Over 350 dots an inch on a letter page, and a size that every phone can draw. */
const LONGEST_SIDE = 4_096

function refuseAsBroken(): never {
  throw new RefusalError('invalid', 'A page must be a whole JPEG image.')
}

/**
 * Decodes the photo to its end, which a look at its header would not, and writes it out again
 * upright and with no metadata, so that where it was taken is not kept.
 */
export async function cleanPage(photo: Buffer): Promise<Buffer> {
  // Checked first, so that sharp's readers of other formats never see the bytes.
  if (!startsAsJpeg(photo)) refuseAsBroken()
  const { default: sharp } = await import('sharp')
  const image = sharp(photo, { limitInputPixels: false })

  const { width, height } = await image.metadata().catch(refuseAsBroken)
  if (width * height > LIMITS.pagePixels) {
    const megapixels = LIMITS.pagePixels / 1e6
    throw new RefusalError('too_large', `A page can be at most ${megapixels} megapixels.`)
  }
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseAsBroken)
}
