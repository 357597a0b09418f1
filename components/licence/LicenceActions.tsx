import type { Licence } from '@saltchuck/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { formatLicenceNumber } from '@/locales/formatLicences';

interface RemoveLicenceSheetProps {
  licence: Licence;
  onClose: () => void;
}

function RemoveLicenceSheet({ licence, onClose }: RemoveLicenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const removeLicence = useUserStore('licence', (state) => state.removeLicence);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const removeAction = useAsyncAction(async () => {
    await removeLicence(licence.id);
    showToast(t('licence.remove.done'));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('licence.remove.title')}
      text={t('licence.remove.text', { number: formatLicenceNumber(licence.number) })}
      confirmAction={{
        variant: 'danger',
        label: t('licence.remove.confirm'),
        isLoading: removeAction.status === 'pending',
        onPress: removeAction.run,
      }}
      onCancel={onClose}
    >
      {removeAction.status === 'failed' && (
        <Notice
          tone="danger"
          title={t('licence.remove.failedTitle')}
          text={t('licence.remove.failedText')}
        />
      )}
    </ConfirmSheet>
  );
}

export function LicenceActions({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  // Not a boolean: `licence` can change while the sheet is open, at midnight or after a refresh.
  const [licenceToRemove, setLicenceToRemove] = useState<Licence>();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="plus"
          title={t('licence.addAnother')}
          onPress={() => router.push('/licence/add')}
        />
        <ListRow
          icon="trash-can-outline"
          iconColor="danger"
          title={t('licence.remove.action')}
          titleColor="danger"
          endIcon={null}
          onPress={() => setLicenceToRemove(licence)}
        />
      </RowGroup>
      {licenceToRemove && (
        <RemoveLicenceSheet
          licence={licenceToRemove}
          onClose={() => setLicenceToRemove(undefined)}
        />
      )}
    </>
  );
}
