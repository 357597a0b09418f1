import type { DeviceServices } from '@/services/services';

import { browserFileStore } from './browserFileStore';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewPdfService } from './previewPdfService';
import { listPreviewDeniedPhotoSources } from './previewPhotoPermission';
import { readPreviewPosition } from './previewPosition';

/** Stand-ins for the native modules that a browser lacks. */
export const previewServices: DeviceServices = {
  fileStore: browserFileStore,
  pdfService: previewPdfService,
  readPosition: readPreviewPosition,
  listDeniedPhotoSources: listPreviewDeniedPhotoSources,
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
  setFullBrightness: async () => undefined,
  DateTimePicker: PreviewDateTimePicker,
};
