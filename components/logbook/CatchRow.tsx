import { getCatchOrigin, type Catch } from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/constants/theme';
import { useOptionalContent } from '@/hooks/useContent';
import { formatTime } from '@/locales/formatDates';
import { joinDetails } from '@/locales/formatLogbook';
import { formatSpeciesName } from '@/locales/formatNames';

const NO_BREAK_SPACE = '\u00a0';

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
  onPress?: () => void;
}

export function CatchRow({ catchRecord, picture, onPress }: CatchRowProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const { speciesId, disposition, count, lengthCm, weightKg, time } = catchRecord;
  const origin = getCatchOrigin(catchRecord);
  const details = compact([
    origin && t(`logbook.origins.${origin}`),
    lengthCm && t('logbook.lengthCm', { lengthCm }),
    !lengthCm && weightKg && t('logbook.weightKg', { weightKg }),
    formatTime(time),
  ]);

  return (
    <ListRow
      leading={picture ?? <SpeciesImage speciesId={speciesId} width={CATCH_PICTURE_WIDTH} />}
      title={formatSpeciesName(content, speciesId)}
      subtitle={joinDetails(details.map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE)))}
      trailing={
        <Pill
          {...DISPOSITION_STYLES[disposition]}
          label={t(`logbook.totals.${disposition}`, { count })}
        />
      }
      endIcon={null}
      onPress={onPress}
    />
  );
}
