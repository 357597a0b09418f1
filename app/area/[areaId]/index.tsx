import type { ReactElement } from 'react';

import { AreaScreen } from '@/components/regulations/AreaScreen';
import { RequireArea } from '@/components/regulations/RequireArea';

export default function AreaRoute(): ReactElement {
  return <RequireArea screen={AreaScreen} />;
}
