import { isLive, type Content, type VersionConflict } from '@saltchuck/domain';
import { differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { describeCatch, describeTrip, type RecordDescription } from '@/locales/describeRecords';
import { formatInstant, formatTime } from '@/locales/formatDates';
import { formatSpeciesName } from '@/locales/formatNames';

import { RecordFields } from './RecordFields';
import { WriteFailureNotice } from './WriteFailureNotice';

type Side = 'current' | 'other';

/** Returns `undefined` when that side of `conflict` is a deletion. */
function describeVersion(
  content: Content | undefined,
  conflict: VersionConflict,
  side: Side,
): RecordDescription | undefined {
  if (conflict.type === 'trip') {
    const trip = conflict[side];
    return isLive(trip) ? describeTrip(content, trip) : undefined;
  }
  const catchRecord = conflict[side];
  return isLive(catchRecord) ? describeCatch(content, catchRecord) : undefined;
}

function listDifferences(
  description: RecordDescription,
  oppositeDescription: RecordDescription | undefined,
): RecordDescription {
  if (!oppositeDescription) return description.filter(([, text]) => text);
  return differenceWith(description, oppositeDescription, isEqual);
}

interface VersionCardProps {
  conflict: VersionConflict;
  side: Side;
  onChoose?: () => void;
}

function VersionCard({ conflict, side, onChoose }: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const instant = formatInstant(conflict[side].updatedAt, useToday());
  const isCurrent = side === 'current';
  const description = describeVersion(content, conflict, side);
  const oppositeDescription = describeVersion(content, conflict, isCurrent ? 'other' : 'current');

  return (
    <Card borderTone={isCurrent ? 'primary' : undefined}>
      <ListRow
        icon={isCurrent ? 'notebook-check-outline' : 'history'}
        iconColor={isCurrent ? 'primary' : 'textSecondary'}
        title={t(`logbook.conflicts.${side}`)}
        subtitle={t('logbook.conflicts.changedAt', { instant })}
      />
      <Divider />
      {description ? (
        <RecordFields description={listDifferences(description, oppositeDescription)} />
      ) : (
        <ListRow
          icon="trash-can-outline"
          iconColor="danger"
          title={t('logbook.conflicts.deleted')}
          titleColor="danger"
        />
      )}
      {onChoose && (
        <Button
          isCompact
          variant={isCurrent ? 'primary' : 'outlined'}
          label={t(isCurrent ? 'logbook.conflicts.keep' : 'logbook.conflicts.restore')}
          onPress={onChoose}
          style={styles.button}
        />
      )}
    </Card>
  );
}

interface VersionComparisonProps {
  conflict: VersionConflict;
  canRestore: boolean;
}

export function VersionComparison({ conflict, canRestore }: VersionComparisonProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const keepCurrentVersion = useUserStore('logbook', (state) => state.keepCurrentVersion);
  const restoreOtherVersion = useUserStore('logbook', (state) => state.restoreOtherVersion);
  const resolveAction = useAsyncAction(async (side: Side) => {
    await (side === 'current' ? keepCurrentVersion(conflict) : restoreOtherVersion(conflict));
    showToast(t('logbook.conflicts.resolved'));
  });
  const catchRecord =
    conflict.type === 'catch' ? [conflict.current, conflict.other].find(isLive) : undefined;

  return (
    <Section
      title={
        catchRecord ? formatSpeciesName(content, catchRecord.speciesId) : t('logbook.tripDetails')
      }
      detail={catchRecord && formatTime(catchRecord.time)}
    >
      <WriteFailureNotice operation="save" action={resolveAction} />
      <VersionCard
        conflict={conflict}
        side="current"
        onChoose={() => resolveAction.run('current')}
      />
      <VersionCard
        conflict={conflict}
        side="other"
        onChoose={canRestore ? () => resolveAction.run('other') : undefined}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.row, marginTop: spacing.xs },
});
