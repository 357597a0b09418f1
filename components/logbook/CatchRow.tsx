import { getCatchOrigin, type Catch } from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useOptionalContent } from '@/hooks/useContent';
import { formatTime } from '@/locales/formatDates';
import { joinDetails, preventLineBreaks } from '@/locales/formatLogbook';
import { formatSpeciesName } from '@/locales/formatNames';

/** With less width than this for the text, the pill moves below it. */
const MIN_TEXT_WIDTH = 102;

export const CATCH_PICTURE_WIDTH = 74;
/** The left margin of a divider between catch rows. */
export const CATCH_ROW_TEXT_INSET = spacing.row + CATCH_PICTURE_WIDTH + spacing.md;

export const DISPOSITION_STYLES = {
  kept: { tone: 'primary', icon: 'check-bold' },
  released: { tone: 'info', icon: 'arrow-u-left-top-bold' },
} as const;

interface CatchRowProps {
  catchRecord: Catch;
  /** Replaces the species' picture. */
  picture?: ReactNode;
}

export function CatchRow({ catchRecord, picture }: CatchRowProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const { fontScale } = useWindowDimensions();
  const { speciesId, disposition, count, lengthCm, weightKg, time } = catchRecord;
  const origin = getCatchOrigin(catchRecord);
  const details = compact([
    origin && t(`logbook.origins.${origin}`),
    lengthCm && t('logbook.lengthCm', { lengthCm }),
    !lengthCm && weightKg && t('logbook.weightKg', { weightKg }),
    formatTime(time),
  ]);

  return (
    <Row gap="md" style={styles.row}>
      {picture ?? <SpeciesImage speciesId={speciesId} width={CATCH_PICTURE_WIDTH} />}
      <Row fill wrap gap="xs">
        <Column gap="xxs" style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="strong">{formatSpeciesName(content, speciesId)}</Text>
          <Text variant="footnote">{joinDetails(details.map(preventLineBreaks))}</Text>
        </Column>
        <Pill
          {...DISPOSITION_STYLES[disposition]}
          label={t(`logbook.totals.${disposition}`, { count })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
