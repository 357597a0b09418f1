import { getSeason, type KeptCatch, type Licence } from '@saltchuck/domain';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { useLicenceCatchRecord } from '@/hooks/useLicences';
import { formatDate, formatSeason } from '@/locales/formatDates';
import { formatLocationNumber, formatSpeciesName } from '@/locales/formatNames';
import { preventHyphenBreaks } from '@/locales/formatRules';

import { SeasonTotals } from './SeasonTotals';

const INITIAL_ROW_COUNT = 30;

function KeptCatchRow({ catchRecord, trip, location }: KeptCatch): ReactElement {
  const { t } = useTranslation();
  const { id, speciesId, count, lengthCm } = catchRecord;
  const species = formatSpeciesName(useOptionalContent(), speciesId);
  return (
    <ListRow
      leading={<SpeciesImage speciesId={speciesId} width={56} />}
      title={count > 1 ? t('licence.record.speciesCount', { species, count }) : species}
      subtitle={preventHyphenBreaks(formatLocationNumber(location))}
      trailing={
        <Column align="flex-end" gap="xxs">
          {lengthCm === undefined ? (
            <Text color="textSecondary">{t('licence.record.noLength')}</Text>
          ) : (
            <Text variant="strong">{t('licence.record.length', { lengthCm })}</Text>
          )}
          <Text variant="footnote">{formatDate(trip.date, 'monthDay')}</Text>
        </Column>
      }
      endIcon={null}
      onPress={() => router.push(`/catch/${id}`)}
    />
  );
}

function RecordNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="footnote" style={styles.note}>
      {text}
    </Text>
  );
}

export function CatchRecord({ licence }: { licence: Licence }): ReactNode {
  const { t } = useTranslation();
  const currentSeason = getSeason(useToday());
  const record = useLicenceCatchRecord(licence);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (licence.stampSeason > currentSeason) return null;

  const period = licence.stampSeason === currentSeason ? 'currentSeason' : 'pastSeason';
  const keptCatches = record?.keptCatches ?? [];
  return (
    <Section
      color="textSecondary"
      title={t('licence.record.title')}
      detail={t(`licence.record.${period}.detail`, { season: formatSeason(licence.stampSeason) })}
    >
      <RowGroup inset={0}>
        {record ? (
          <SeasonTotals totals={record.totals} />
        ) : (
          <RecordNote text={t('licence.record.noContent')} />
        )}
        {record?.keptCatches.length === 0 && (
          <RecordNote text={t(`licence.record.${period}.empty`)} />
        )}
        {keptCatches.slice(0, rowCount).map((keptCatch) => (
          <KeptCatchRow key={keptCatch.catchRecord.id} {...keptCatch} />
        ))}
        {keptCatches.length > rowCount && (
          <Button
            isCompact
            variant="plain"
            label={t('licence.record.showAll', { count: keptCatches.length })}
            onPress={() => setRowCount(Infinity)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.row, paddingVertical: spacing.md },
});
