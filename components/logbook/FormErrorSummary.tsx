import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import type { RecordFieldName } from '@/locales/describeRecords';
import { formatList } from '@/locales/formatNames';

/** Names the invalid fields beside the save button, since they can be scrolled out of view. */
export function FormErrorSummary({
  errors,
}: {
  errors: Partial<Record<RecordFieldName, unknown>>;
}): ReactNode {
  const { t } = useTranslation();
  const fieldNames = Object.keys(errors) as RecordFieldName[];
  if (fieldNames.length === 0) return null;
  const fields = formatList(fieldNames.map((name) => t(`logbook.fields.${name}`).toLowerCase()));
  return <FieldError message={t('logbook.errors.summary', { fields })} />;
}
