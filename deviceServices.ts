import { Linking } from 'react-native';

import { NativeDateTimePicker } from './components/ui/NativeDateTimePicker';
import { setFullBrightness } from './services/device/display';
import { documentFileStore } from './services/device/fileStore';
import { devicePdfService } from './services/device/pdf';
import { listDeniedPhotoSources } from './services/device/photoPicker';
import { readDevicePosition } from './services/device/position';
import type { DeviceServices } from './services/services';

/** The phone's own implementations, which both entry points use on a phone. */
export const deviceServices: DeviceServices = {
  fileStore: documentFileStore,
  pdfService: devicePdfService,
  readPosition: readDevicePosition,
  listDeniedPhotoSources,
  openSettings: () => Linking.openSettings(),
  setFullBrightness,
  DateTimePicker: NativeDateTimePicker,
};
