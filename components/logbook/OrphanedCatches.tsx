import type { TripConflicts } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';

import { CATCH_ROW_TEXT_INSET, CatchRow } from './CatchRow';
import { DeleteSheet } from './DeleteSheet';
import { WriteFailureNotice } from './WriteFailureNotice';

export function OrphanedCatches({ conflicts }: { conflicts: TripConflicts }): ReactElement {
  const { t } = useTranslation();
  const { trip, tripStatus, orphanedCatches } = conflicts;
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const moveOrphanedCatches = useUserStore('logbook', (state) => state.moveOrphanedCatches);
  const discardOrphanedCatches = useUserStore('logbook', (state) => state.discardOrphanedCatches);
  const [isConfirming, setIsConfirming] = useState(false);
  const moveAction = useAsyncAction(async () => {
    await moveOrphanedCatches(trip.id);
    showToast(t('logbook.conflicts.resolved'));
  });

  return (
    <>
      <Notice
        tone="warning"
        icon="sync-alert"
        title={t('logbook.conflicts.orphans.title', { count: orphanedCatches.length })}
        text={t(
          `logbook.conflicts.orphans.${tripStatus === 'submitted' ? 'submitted' : 'deleted'}`,
        )}
      />
      <RowGroup inset={CATCH_ROW_TEXT_INSET}>
        {orphanedCatches.map((catchRecord) => (
          <CatchRow key={catchRecord.id} catchRecord={catchRecord} />
        ))}
      </RowGroup>
      <WriteFailureNotice operation="save" action={moveAction} />
      <Button
        isCompact
        label={t('logbook.conflicts.orphans.move')}
        isLoading={moveAction.status === 'pending'}
        onPress={moveAction.run}
      />
      <Button
        isCompact
        variant="plain"
        color="danger"
        label={t('logbook.conflicts.orphans.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteSheet
          title={t('logbook.conflicts.orphans.discardTitle', { count: orphanedCatches.length })}
          text={t('logbook.conflicts.orphans.discardText')}
          onDelete={() => discardOrphanedCatches(trip.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
