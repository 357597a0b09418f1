import type { ReactElement } from 'react';

import { ClosureScreen } from '@/components/regulations/ClosureScreen';
import { RequireArea } from '@/components/regulations/RequireArea';

export default function ClosureRoute(): ReactElement {
  return <RequireArea screen={ClosureScreen} />;
}
