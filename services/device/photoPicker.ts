import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PX = 1280;
/** Uploads within the 20 s timeout on a weak signal. */
const TARGET_BYTE_COUNT = 250_000;
const INITIAL_QUALITY_PERCENT = 75;
const MIN_QUALITY_PERCENT = 15;
const QUALITY_STEP_PERCENT = 15;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export const PHOTO_SOURCES = ['camera', 'gallery'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

type PickResult = { status: 'picked'; uri: string } | { status: 'canceled' | 'denied' };

const PICKER_BY_SOURCE = {
  camera: {
    getPermission: ImagePicker.getCameraPermissionsAsync,
    requestPermission: ImagePicker.requestCameraPermissionsAsync,
    launchPicker: ImagePicker.launchCameraAsync,
  },
  gallery: {
    getPermission: ImagePicker.getMediaLibraryPermissionsAsync,
    requestPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
};

/** Lists the sources whose permission only the system settings can grant. Shows no prompt. */
export async function listDeniedPhotoSources(): Promise<PhotoSource[]> {
  const deniedSources: PhotoSource[] = [];
  for (const source of PHOTO_SOURCES) {
    const { granted, canAskAgain } = await PICKER_BY_SOURCE[source].getPermission();
    if (!granted && !canAskAgain) deniedSources.push(source);
  }
  return deniedSources;
}

export async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  const { requestPermission, launchPicker } = PICKER_BY_SOURCE[source];
  if (!(await requestPermission()).granted) return { status: 'denied' };
  const uri = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'canceled' };
}

/** Returns the URI of a photo that was picked while Android destroyed the app's activity. */
export async function getPendingPhotoUri(): Promise<string | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'code' in result) {
    throw new Error(`Pending image picker result has error ${result.code}: ${result.message}`);
  }
  return result?.assets?.[0]?.uri;
}

function deleteTemporaryFile(uri: string): void {
  // Android can return the `content:` URI of the user's own file instead of a copy.
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function encodeJpeg(image: ImageRef, qualityPercent: number): Promise<string> {
  const options = { format: SaveFormat.JPEG, compress: qualityPercent / 100, base64: true };
  const { uri, base64 = '' } = await image.saveAsync(options);
  const byteCount = base64.length * BYTES_PER_BASE64_CHARACTER;
  if (byteCount <= TARGET_BYTE_COUNT || qualityPercent <= MIN_QUALITY_PERCENT) return uri;
  deleteTemporaryFile(uri);
  return encodeJpeg(image, qualityPercent - QUALITY_STEP_PERCENT);
}

/** Returns the URI of a downsized JPEG copy. It is encoded from pixels, so it has no EXIF data. */
async function downsizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The rendered size has the EXIF orientation applied; the picker's reported size may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  try {
    return await encodeJpeg(image, INITIAL_QUALITY_PERCENT);
  } finally {
    for (const sharedObject of [image, original, context]) sharedObject.release();
  }
}

/** Passes a downsized copy to `importFile`, then deletes it and the original, which has GPS data. */
export async function importPickedPhoto(
  pickedUri: string,
  importFile: (downsizedUri: string) => Promise<string>,
): Promise<string> {
  const downsizedUri = await downsizePhoto(pickedUri).finally(() => deleteTemporaryFile(pickedUri));
  return importFile(downsizedUri).finally(() => deleteTemporaryFile(downsizedUri));
}
