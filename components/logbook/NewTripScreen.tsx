import { getNewTripFormValues } from '@saltchuck/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useIsGuide } from '@/hooks/useIsGuide';

import { TripEditor } from './TripEditor';

export function NewTripScreen({ isGuided }: { isGuided: boolean }): ReactElement {
  const isGuide = useIsGuide();
  const [tripId] = useState(randomUUID);
  const [initialValues] = useState(() => getNewTripFormValues(new Date(), isGuide && isGuided));
  return <TripEditor isNew tripId={tripId} initialValues={initialValues} />;
}
