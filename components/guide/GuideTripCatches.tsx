import type { Catch, Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedCatchRow } from '@/components/logbook/SavedCatchRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';

export function GuideTripCatches({
  trip,
  catches,
}: {
  trip: Trip;
  catches: Catch[];
}): ReactElement {
  const { t } = useTranslation();
  const isEditable = trip.guideStatus !== 'submitted';
  return (
    <Section title={t('guide.trip.catches')}>
      <RowGroup inset={spacing.row}>
        {catches.length === 0 && (
          <ListRow
            icon="fish-off"
            iconColor="textSecondary"
            title={t('guide.trip.noCatch')}
            subtitle={t('guide.trip.noCatchDetail')}
          />
        )}
        {catches.map((catchRecord) => (
          <SavedCatchRow key={catchRecord.id} catchRecord={catchRecord} trip={trip} />
        ))}
        {isEditable && (
          <ListRow
            icon="plus"
            title={t('guide.trip.addCatch')}
            titleColor="primary"
            endIcon={null}
            onPress={() => router.push(`/catch/new?tripId=${trip.id}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
