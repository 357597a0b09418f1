import type { ReactElement } from 'react';

import { AddLicenceScreen } from '@/components/licence/AddLicenceScreen';
import { RequireLicenceAccount } from '@/components/licence/RequireLicenceAccount';

export default function AddLicenceRoute(): ReactElement {
  return (
    <RequireLicenceAccount>
      <AddLicenceScreen />
    </RequireLicenceAccount>
  );
}
