import { getReportedTrips, isSurveyCurrent, type SurveyAssignment } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNow, useToday } from '@/hooks/useClock';
import { useSurveyAnswers, useSurveys } from '@/hooks/useSurveys';
import { formatReminder, formatSurveyKeyDate } from '@/locales/formatSurveys';

function BannerCard({ survey }: { survey: SurveyAssignment }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tripCount = getReportedTrips(useSurveyAnswers(survey)).length;
  const { state } = survey;
  const tone = state === 'missed' ? 'warning' : 'info';
  const hasTripCount = state === 'reportingActive' || state === 'open';

  return (
    <Card borderTone={tone}>
      <ListRow
        leading={<IconTile icon="clipboard-text-outline" tone={tone} />}
        title={formatReminder(survey, state).title}
        subtitle={
          <>
            <Text variant="footnote" weight="semibold" color={tone}>
              {formatSurveyKeyDate(survey, today)}
            </Text>
            {hasTripCount && t(`surveys.banner.${state}`, { count: tripCount })}
          </>
        }
        onPress={() => router.push('/surveys')}
      />
    </Card>
  );
}

/** Home's reminder of the most urgent survey. It does not depend on the notification permission. */
export function SurveyBanner(): ReactNode {
  const now = useNow();
  const survey = useSurveys().find(
    (candidate) => candidate.state !== 'completed' && isSurveyCurrent(candidate, now),
  );
  return survey && <BannerCard survey={survey} />;
}
