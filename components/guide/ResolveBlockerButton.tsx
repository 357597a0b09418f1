import type { SubmitBlocker } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

const PATHNAME_BY_BLOCKER: Record<SubmitBlocker, string> = {
  clientLicencesMissing: '/guide-log/[tripId]',
  tripUnderWay: '/trip/[tripId]',
  tripHasConflict: '/trip/[tripId]/conflicts',
};

interface ResolveBlockerButtonProps {
  tripId: string;
  blocker: SubmitBlocker;
  isCompact?: boolean;
}

export function ResolveBlockerButton({
  tripId,
  blocker,
  isCompact,
}: ResolveBlockerButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="outlined"
      color="primary"
      isCompact={isCompact}
      label={t(`guide.blockers.${blocker}.action`)}
      onPress={() => router.push({ pathname: PATHNAME_BY_BLOCKER[blocker], params: { tripId } })}
    />
  );
}
