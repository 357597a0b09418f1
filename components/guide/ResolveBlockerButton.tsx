import type { SubmitBlocker, Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EndTripButton } from '@/components/logbook/EndTripButton';
import { Button } from '@/components/ui/Button';

interface ResolveBlockerButtonProps {
  trip: Trip;
  blocker: SubmitBlocker;
  isCompact?: boolean;
}

export function ResolveBlockerButton({
  trip,
  blocker,
  isCompact,
}: ResolveBlockerButtonProps): ReactElement {
  const { t } = useTranslation();
  const buttonProps = { variant: 'outlined', color: 'primary', isCompact } as const;
  if (blocker === 'tripUnderWay') return <EndTripButton trip={trip} {...buttonProps} />;

  const href =
    blocker === 'tripHasConflict' ? `/trip/${trip.id}/conflicts` : `/guide-log/${trip.id}`;
  return (
    <Button
      label={t(`guide.blockers.${blocker}.action`)}
      onPress={() => router.push(href)}
      {...buttonProps}
    />
  );
}
