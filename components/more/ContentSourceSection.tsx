import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '@/components/ui/ExternalLink';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { links } from '@/constants/links';
import { useToday } from '@/hooks/useClock';
import { useDeviceStore } from '@/hooks/useStores';
import { formatInstant } from '@/locales/formatDates';

export function ContentSourceSection(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const release = useDeviceStore('content', (state) => state.release);
  return (
    <Section title={t('more.about.regulations')}>
      <RowGroup>
        <ListRow
          icon="book-open-outline"
          title={t('more.about.source')}
          subtitle={release?.content.source.name ?? t('more.about.notDownloaded')}
        />
        {release && (
          <ListRow
            icon="calendar-blank-outline"
            title={t('more.about.updated')}
            subtitle={upperFirst(formatInstant(release.content.updatedAt, today))}
          />
        )}
        {release && (
          <ListRow
            icon="refresh"
            title={t('more.about.checked')}
            subtitle={upperFirst(formatInstant(release.checkedAt, today))}
          />
        )}
        <ListRow
          icon="bank-outline"
          title={t('more.about.officialRegulations')}
          endIcon="open-in-new"
          onPress={() => openExternalUrl(links.regulations)}
        />
      </RowGroup>
    </Section>
  );
}
