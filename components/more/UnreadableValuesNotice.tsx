import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useUnreadableValueCount } from '@/hooks/useUnreadableValueCount';

export function UnreadableValuesNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadableValueCount();
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('more.about.unreadableTitle', { count })}
      text={t('more.about.unreadableText')}
    />
  );
}
