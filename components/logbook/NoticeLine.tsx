import type { ReactElement } from 'react';

import { IconLabel } from '@/components/ui/IconLabel';
import type { NoticeMessage } from '@/locales/formatCatchNotice';

export const SEVERITY_ICONS = { danger: 'close-octagon', warning: 'alert' } as const;

export function NoticeLine({ notice }: { notice: NoticeMessage }): ReactElement {
  const { severity, title } = notice;
  return (
    <IconLabel icon={SEVERITY_ICONS[severity]} color={severity} weight="semibold" label={title} />
  );
}
