import type { ComponentType } from 'react';

import type { Backend } from './backend/backend';
import type { LogbookRemote } from './backend/logbookRemote';
import type { MediaStore } from './backend/mediaStore';
import type { DateTimePickerProps } from './device/dateTimePicker';
import type { FileStore } from './device/fileStore';
import type { PdfService } from './device/pdf';
import type { PhotoSource } from './device/photoPicker';
import type { PositionReader } from './device/position';
import type { PushService } from './device/pushService';

/** The parts of the phone that have a second implementation. */
export interface DeviceServices {
  fileStore: FileStore;
  pdfService: PdfService;
  readPosition: PositionReader;
  listDeniedPhotoSources: () => Promise<PhotoSource[]>;
  openSettings: () => Promise<void>;
  setFullBrightness: (isEnabled: boolean) => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices {
  backend: Backend;
  logbookRemote: LogbookRemote;
  mediaStore: MediaStore;
  pushService: PushService;
}
