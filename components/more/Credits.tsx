import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '@/components/ui/ExternalLink';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { links } from '@/constants/links';

const CREDITS = {
  boundaries: { icon: 'vector-polygon', url: links.openGovernmentLicence },
  coastline: { icon: 'map-outline', url: links.openStreetMapLicence },
  marineForecast: { icon: 'waves', url: links.environmentCanadaPolicy },
  hourlyForecast: { icon: 'weather-windy', url: links.openMeteoLicence },
  font: { icon: 'format-font', url: links.openFontLicence },
  icons: { icon: 'shape-outline', url: links.apacheLicence },
} as const;

function CreditRow({ name }: { name: keyof typeof CREDITS }): ReactElement {
  const { t } = useTranslation();
  const { icon, url } = CREDITS[name];
  return (
    <ListRow
      icon={icon}
      title={t(`more.about.credits.${name}.title`)}
      subtitle={t(`more.about.credits.${name}.text`)}
      endIcon="open-in-new"
      onPress={() => openExternalUrl(url)}
    />
  );
}

export function Credits(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('more.about.dataSources')}>
        <RowGroup>
          <CreditRow name="boundaries" />
          <CreditRow name="coastline" />
          <CreditRow name="marineForecast" />
          <CreditRow name="hourlyForecast" />
        </RowGroup>
      </Section>
      <Section title={t('more.about.design')}>
        <RowGroup>
          <ListRow
            icon="fish"
            title={t('more.about.pictures.title')}
            subtitle={t('more.about.pictures.text')}
          />
          <CreditRow name="font" />
          <CreditRow name="icons" />
        </RowGroup>
      </Section>
    </>
  );
}
