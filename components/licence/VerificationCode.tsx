import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '@/constants/theme';

/** Scanners need a margin of 4 modules, and a code of more than 20 characters has at least 25. */
const QUIET_ZONE_RATIO = 4 / 25;

/** `size` includes the white quiet zone. */
export function VerificationCode({ value, size }: { value: string; size: number }): ReactElement {
  return (
    <QRCode
      value={value}
      size={size}
      quietZone={size * QUIET_ZONE_RATIO}
      color={colors.background}
      backgroundColor={colors.licenceBackground}
    />
  );
}
