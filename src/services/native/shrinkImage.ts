import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Keeps the handwriting on a slip legible, in a file of a few hundred kilobytes. */
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

/** Returns the URI of a temporary JPEG. An image within the limit is compressed but not enlarged. */
export async function shrinkImage({
  uri,
  width,
  height,
}: {
  uri: string;
  width: number;
  height: number;
}): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // The garbage collector does not see the native bitmaps, so five photos in a row could exhaust memory.
    image.release();
    context.release();
  }
}
