import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';

import { IconLabel } from './IconLabel';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useIosAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite">
      <IconLabel icon="alert-circle" label={message} color="danger" />
    </View>
  );
}
