import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { links } from '@/constants/links';
import { spacing } from '@/constants/theme';

export function WeatherAttribution(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Text variant="caption">{t('weather.attribution.text')}</Text>
      <Row wrap style={styles.links}>
        <ExternalLink
          label={t('weather.attribution.environmentCanada')}
          url={links.marineForecasts}
        />
        <ExternalLink label={t('weather.attribution.openMeteo')} url={links.openMeteo} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.xl, rowGap: 0 },
});
