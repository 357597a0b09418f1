import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmAction: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** Shown above the buttons, such as the failure of the confirmed action. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  text,
  confirmAction,
  cancelLabel,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {children}
      <Button {...confirmAction} />
      <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.sm },
});
