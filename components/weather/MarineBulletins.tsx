import type { IsoInstant, Weather } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { formatInstant } from '@/locales/formatDates';

interface BulletinProps {
  title: string;
  issuedAt: IsoInstant | undefined;
  paragraphs: { name?: string; text: string }[];
}

function Bulletin({ title, issuedAt, paragraphs }: BulletinProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section
      title={title}
      detail={issuedAt && t('weather.bulletins.issued', { time: formatInstant(issuedAt, today) })}
    >
      <Card isPadded>
        <Column gap="lg">
          {paragraphs.map(({ name, text }, index) => (
            <Column key={index} gap="xs">
              {name !== undefined && <Text variant="strong">{name}</Text>}
              <Text color="textSecondary">{text}</Text>
            </Column>
          ))}
        </Column>
      </Card>
    </Section>
  );
}

export function MarineBulletins({ weather }: { weather: Weather }): ReactElement {
  const { t } = useTranslation();
  const { marineForecast, synopsis, synopsisIssued } = weather;
  return (
    <>
      <Bulletin
        title={t('weather.bulletins.forecast')}
        issuedAt={marineForecast?.issuedAt}
        paragraphs={marineForecast?.locations ?? [{ text: t('weather.bulletins.forecastMissing') }]}
      />
      <Bulletin
        title={t('weather.bulletins.synopsis')}
        issuedAt={synopsisIssued}
        paragraphs={[{ text: synopsis ?? t('weather.bulletins.synopsisMissing') }]}
      />
    </>
  );
}
