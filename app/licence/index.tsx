import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LicenceScreen } from '@/components/licence/LicenceScreen';
import { RequireLicenceAccount } from '@/components/licence/RequireLicenceAccount';

export default function LicenceRoute(): ReactElement {
  const { licenceId } = useLocalSearchParams<{ licenceId?: string }>();
  return (
    <RequireLicenceAccount>
      <LicenceScreen licenceId={licenceId} />
    </RequireLicenceAccount>
  );
}
