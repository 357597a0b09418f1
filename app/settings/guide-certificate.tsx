import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateScreen } from '@/components/guide/CertificateScreen';
import { RequireGuideAccount } from '@/components/guide/RequireGuide';
import { StackHeader } from '@/components/ui/Header';

export default function GuideCertificateRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireGuideAccount header={<StackHeader title={t('guide.certificate.header')} />}>
      <CertificateScreen />
    </RequireGuideAccount>
  );
}
