import { File, Paths } from 'expo-file-system';

const GRANTED_PERMISSION = { granted: true, canAskAgain: true };

function createCacheFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array([1, 2, 3]));
  return file.uri;
}

async function createPickerResult() {
  return { canceled: false, assets: [{ uri: createCacheFile('original.heic') }] };
}

export const imagePickerMock = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

export const resizeImageMock = jest.fn();
/** Encodes 5,000 bytes per percent of quality. */
export const saveImageMock = jest.fn(async ({ compress }: { compress: number }) => ({
  uri: createCacheFile(`downsized-${compress}.jpg`),
  base64: Buffer.alloc(compress * 500_000).toString('base64'),
}));

export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: resizeImageMock,
      renderAsync: async () => ({
        width: 3000,
        height: 4000,
        saveAsync: saveImageMock,
        release: jest.fn(),
      }),
      release: jest.fn(),
    }),
  },
};

export function mockPendingPhoto(): void {
  imagePickerMock.getPendingResultAsync.mockImplementation(createPickerResult);
}

/** Grants both permissions and makes both sources return a photo. */
export function resetImagePicker(): void {
  for (const [name, mock] of Object.entries(imagePickerMock)) {
    if (name.includes('Permissions')) mock.mockResolvedValue(GRANTED_PERMISSION);
    else mock.mockImplementation(createPickerResult);
  }
  imagePickerMock.getPendingResultAsync.mockResolvedValue(null);
}
