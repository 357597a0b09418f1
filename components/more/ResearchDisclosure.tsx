import type { ResearchRecord } from '@saltchuck/domain';
import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

const SHARED_TOPIC_ICONS = {
  catch: 'fish',
  dateAndArea: 'calendar-blank-outline',
  details: 'flask-outline',
  participant: 'pound',
} as const;

/** A new field of `ResearchRecord` fails to compile until a topic discloses it. */
const TOPIC_BY_FIELD: Record<keyof ResearchRecord, keyof typeof SHARED_TOPIC_ICONS> = {
  speciesId: 'catch',
  count: 'catch',
  disposition: 'catch',
  lengthCm: 'catch',
  weightKg: 'catch',
  date: 'dateAndArea',
  areaId: 'dateAndArea',
  subareaId: 'dateAndArea',
  sharedAt: 'dateAndArea',
  adiposeClipped: 'details',
  hatcheryMark: 'details',
  depthM: 'details',
  gear: 'details',
  scaleSample: 'details',
  participantId: 'participant',
};

const WITHHELD_TOPICS = [
  { topic: 'identity', icon: 'account-off-outline' },
  { topic: 'position', icon: 'map-marker-off-outline' },
  { topic: 'attachments', icon: 'image-off-outline' },
] as const;

export function ResearchDisclosure(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('more.enhancedLog.sharedTitle')}>
        <RowGroup>
          {uniq(Object.values(TOPIC_BY_FIELD)).map((topic) => (
            <ListRow
              key={topic}
              icon={SHARED_TOPIC_ICONS[topic]}
              title={t(`more.enhancedLog.shared.${topic}.title`)}
              subtitle={t(`more.enhancedLog.shared.${topic}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('more.enhancedLog.withheldTitle')}>
        <RowGroup>
          {WITHHELD_TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              icon={icon}
              iconColor="textSecondary"
              title={t(`more.enhancedLog.withheld.${topic}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
