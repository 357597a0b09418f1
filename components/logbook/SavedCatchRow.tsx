import type { Catch, Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useCatchNotices } from '@/hooks/useCatchNotices';
import { useUserStore } from '@/hooks/useStores';

import { CatchPhoto } from './CatchPhoto';
import { CATCH_ROW_TEXT_INSET, CatchRow } from './CatchRow';
import { NoticeLine } from './NoticeLine';

export function SavedCatchRow({
  catchRecord,
  trip,
}: {
  catchRecord: Catch;
  trip: Trip;
}): ReactElement {
  const { t } = useTranslation();
  const { id, photoKey } = catchRecord;
  const notices = useCatchNotices(catchRecord, trip, trip.date);
  const isPhotoQueued = useUserStore(
    'logbook',
    (state) => photoKey !== undefined && photoKey in state.photoStatusByKey,
  );

  return (
    <Touchable onPress={() => router.push(`/catch/${id}`)}>
      <CatchRow
        catchRecord={catchRecord}
        picture={photoKey ? <CatchPhoto isThumbnail photoKey={photoKey} /> : undefined}
      />
      {(notices.length > 0 || isPhotoQueued) && (
        <Column gap="xs" style={styles.notices}>
          {notices.map((notice, index) => (
            <NoticeLine key={index} notice={notice} />
          ))}
          {isPhotoQueued && (
            <IconLabel icon="cloud-upload-outline" label={t('logbook.photoQueued')} />
          )}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notices: {
    marginTop: -spacing.xs,
    paddingLeft: CATCH_ROW_TEXT_INSET,
    paddingRight: spacing.row,
    paddingBottom: spacing.sm,
  },
});
