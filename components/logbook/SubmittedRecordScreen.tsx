import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { RecordDescription } from '@/locales/describeRecords';

import { RecordFields } from './RecordFields';

interface SubmittedRecordScreenProps {
  title: string;
  subtitle?: string;
  /** Absent for a trip. */
  speciesId?: string;
  description: RecordDescription;
}

/** The read-only view of a submitted trip or one of its catches. */
export function SubmittedRecordScreen({
  title,
  subtitle,
  speciesId,
  description,
}: SubmittedRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={title} subtitle={subtitle} />}>
      {speciesId !== undefined && (
        <Card hero="teal" isPadded>
          <SpeciesImage speciesId={speciesId} width="100%" />
        </Card>
      )}
      <Notice
        tone="primary"
        icon="lock-check-outline"
        title={t('logbook.submitted.title')}
        text={t('logbook.submitted.text')}
      />
      <Card>
        <RecordFields description={description.filter(([, text]) => text)} />
      </Card>
    </Screen>
  );
}
