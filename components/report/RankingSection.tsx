import type { ReportGroup } from '@saltchuck/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaThumbnail } from '@/components/content/AreaThumbnail';
import { SpeciesImage } from '@/components/content/SpeciesImage';
import { CATCH_PICTURE_WIDTH } from '@/components/logbook/CatchRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { sizes, spacing } from '@/constants/theme';
import { useOptionalContent } from '@/hooks/useContent';
import { formatFilterValue } from '@/locales/formatReport';

import { RankingRow } from './RankingRow';

const PICTURE_WIDTHS = { areaId: sizes.row, speciesId: CATCH_PICTURE_WIDTH };

interface RankingSectionProps {
  groupedBy: keyof typeof PICTURE_WIDTHS;
  /** Largest total first. */
  groups: ReportGroup[];
}

export function RankingSection({ groupedBy, groups }: RankingSectionProps): ReactNode {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const [largestGroup] = groups;
  if (!largestGroup) return null;

  const pictureWidth = PICTURE_WIDTHS[groupedBy];
  const renderPicture = (id: string): ReactElement =>
    groupedBy === 'areaId' ? (
      <AreaThumbnail areaId={id} size={pictureWidth} />
    ) : (
      <SpeciesImage speciesId={id} width={pictureWidth} />
    );

  return (
    <Section title={t(`report.rankings.${groupedBy}`)}>
      <RowGroup inset={pictureWidth + 2 * spacing.md}>
        {groups.map((group) => (
          <RankingRow
            key={group.id}
            picture={renderPicture(group.id)}
            name={formatFilterValue(content, groupedBy, group.id)}
            totals={group}
            maxTotal={largestGroup.total}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
