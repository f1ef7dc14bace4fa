import pLimit from 'p-limit';
import type { ResizeOptions } from 'sharp';
import { Refusal } from '../../errors';

export const UPLOAD_LIMIT_BYTES = 40 * 1024 * 1024;

// A camera's JPEG is shrunk while it is read, so even the largest sensor's costs little.
const MOST_CAMERA_PIXELS = 210e6;
// Anything else may have to be unpacked whole.
const MOST_OTHER_PIXELS = 52e6;
const TIME_LIMIT_SECONDS = 20;

/** How JPEG, PNG and WebP files begin, in hex. No other kind, such as SVG, reaches a decoder. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Bounds the memory in use, and leaves threads for everything else.
const inTurn = pLimit(2);

const notAPhoto = () =>
  new Refusal(
    415,
    'unsupported_type',
    "That file can't be read. Choose a JPEG, PNG or WebP photo.",
  );

/** A fresh JPEG of the upload's pixels alone: upright, resized, and without any of its metadata. */
export async function reencode(upload: Buffer, size: ResizeOptions) {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) throw notAPhoto();
  const refuse = () => Promise.reject(notAPhoto());

  const { default: sharp } = await import('sharp');
  // Some phones write JPEGs that raise harmless warnings.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { format, isProgressive, width, height } = await image.metadata().catch(refuse);
  const mostPixels = format === 'jpeg' && !isProgressive ? MOST_CAMERA_PIXELS : MOST_OTHER_PIXELS;
  if (width * height > mostPixels) {
    throw new Refusal(413, 'too_large', 'That image is too large. Choose a smaller one.');
  }

  image
    .autoOrient()
    .resize(size)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: TIME_LIMIT_SECONDS });
  const { data, info } = await inTurn(() => image.toBuffer({ resolveWithObject: true })).catch(
    refuse,
  );
  return { jpeg: data, aspect: info.width / info.height };
}
