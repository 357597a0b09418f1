import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/services/device/navigation';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Set after a save or a deletion: the screen then closes without a question. */
  isFinished: boolean;
  onDiscard?: () => void;
}

/** Asks before a back button, swipe or Android back closes a form with unsaved changes. */
export function DiscardGuard({
  hasUnsavedChanges,
  isFinished,
  onDiscard,
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  if (!blockedAction) return null;

  const discardChanges = (): void => {
    setBlockedAction(undefined);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmAction={{
        variant: 'danger',
        label: t('common.discard.confirm'),
        onPress: discardChanges,
      }}
      cancelLabel={t('common.discard.cancel')}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
