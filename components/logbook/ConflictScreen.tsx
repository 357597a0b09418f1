import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOptionalContent } from '@/hooks/useContent';
import { useUserStore } from '@/hooks/useStores';
import { formatTripName } from '@/locales/formatLogbook';
import { navigateBack } from '@/services/device/navigation';

import { OrphanedCatches } from './OrphanedCatches';
import { VersionComparison } from './VersionComparison';

export function ConflictScreen({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const conflicts = useUserStore('logbook', (state) => state.conflictsByTripId[tripId]);
  const subtitle = conflicts && formatTripName(content, conflicts.trip);
  const header = <StackHeader title={t('logbook.conflicts.title')} subtitle={subtitle} />;

  if (!conflicts) {
    return (
      <Screen header={header}>
        <EmptyState
          picture="cloud-check-outline"
          title={t('logbook.conflicts.none.title')}
          text={t('logbook.conflicts.none.text')}
          action={{ label: t('common.done'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  const { versionConflicts, orphanedCatches, tripStatus } = conflicts;
  const canRestore = tripStatus !== 'submitted';
  return (
    <Screen header={header}>
      {versionConflicts.length > 0 && (
        <Text color="textSecondary">
          {t(canRestore ? 'logbook.conflicts.intro' : 'logbook.submitted.text')}
        </Text>
      )}
      {versionConflicts.map((conflict, index) => (
        <VersionComparison key={index} conflict={conflict} canRestore={canRestore} />
      ))}
      {orphanedCatches.length > 0 && <OrphanedCatches conflicts={conflicts} />}
    </Screen>
  );
}
