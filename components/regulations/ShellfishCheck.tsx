import { countDaysBetween, getFisheryDate } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { Text } from '@/components/ui/Text';
import { links } from '@/constants/links';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/hooks/useContent';

/** The age of the data and the official check. Belongs wherever a bivalve's status shows. */
export function ShellfishCheck(): ReactElement {
  const { t } = useTranslation();
  const publishedDate = getFisheryDate(new Date(useContent().updatedAt));
  const dayCount = Math.max(0, countDaysBetween(publishedDate, useToday()));
  const age = t('regulations.shellfish.age', { count: dayCount });
  return (
    <View>
      <Text variant="footnote">{t('regulations.shellfish.ageAndAdvice', { age })}</Text>
      <ExternalLink label={t('regulations.shellfish.officialCheck')} url={links.shellfishStatus} />
    </View>
  );
}
