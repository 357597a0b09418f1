import type { ReactElement } from 'react';

import { MapScreen } from '@/components/map/MapScreen';
import { RequireArea } from '@/components/regulations/RequireArea';

export default function MapRoute(): ReactElement {
  return <RequireArea screen={MapScreen} />;
}
