import { invalid } from '@classbook/core/refusal';

const SIDE = 640;
const MAX_PIXELS = 120_000_000;

// Checked here, since the library would also open SVG and other formats that are not photos.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;

/** An upright square JPEG, with none of the original's location or other metadata. */
export async function preparePhoto(upload: unknown): Promise<Buffer> {
  const refusal = invalid(
    'photo',
    'That is not a photo that can be used. Choose a JPEG, PNG or WebP.',
  );
  if (!Buffer.isBuffer(upload) || !PHOTO_SIGNATURE.test(upload.toString('latin1', 0, 16)))
    throw refusal;
  const { default: sharp } = await import('sharp');
  return sharp(upload, { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(SIDE, SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => Promise.reject(refusal));
}
