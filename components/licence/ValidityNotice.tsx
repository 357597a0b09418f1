import { getLicenceStatus, getSeason, isLicenceEndingSoon, type Licence } from '@saltchuck/domain';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useClock';
import { formatDate, formatSeason } from '@/locales/formatDates';
import { formatRemainingDays } from '@/locales/formatLicences';

interface NoticeCardProps extends ComponentProps<typeof IconTile> {
  title: string;
  text: string;
}

/** Not a `Notice`, whose tinted text is below the licence screen's 7:1 contrast. */
function NoticeCard({ title, text, ...tileProps }: NoticeCardProps): ReactElement {
  return (
    <Card>
      <ListRow leading={<IconTile {...tileProps} />} title={title} subtitle={text} />
    </Card>
  );
}

interface ValidityNoticeProps {
  licence: Licence;
  hasValidLicence: boolean;
}

export function ValidityNotice({ licence, hasValidLicence }: ValidityNoticeProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const status = getLicenceStatus(licence, today);

  if (status === 'expired') {
    const season = getSeason(today);
    const renewalText =
      licence.stampSeason === season
        ? t('licence.notice.expiredNeedLicence')
        : t('licence.notice.expiredNeedLicenceAndStamp', { season: formatSeason(season) });
    return (
      <NoticeCard
        tone="danger"
        icon="calendar-remove"
        title={t('licence.notice.expired', { date: formatDate(licence.validTo) })}
        text={hasValidLicence ? t('licence.notice.expiredUseCurrent') : renewalText}
      />
    );
  }
  if (status === 'notYetValid') {
    return (
      <NoticeCard
        tone="warning"
        icon="calendar-clock"
        title={t('licence.notice.notYetValid', { date: formatDate(licence.validFrom) })}
        text={t('licence.notice.notYetValidText')}
      />
    );
  }
  if (!isLicenceEndingSoon(licence, today)) return null;

  return (
    <NoticeCard
      tone="warning"
      icon="clock-alert-outline"
      title={formatRemainingDays(licence, today)}
      text={t('licence.notice.endingSoonText', { date: formatDate(licence.validTo) })}
    />
  );
}
