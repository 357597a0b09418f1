import { getLicenceStatus, getSeason, type Licence } from '@saltchuck/domain';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { SignInRequiredNotice } from '@/components/account/SignInRequiredNotice';
import { AfterLogbookLoad } from '@/components/shell/AfterLogbookLoad';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useClock';
import { useFullBrightness } from '@/hooks/useFullBrightness';
import { useLicences } from '@/hooks/useLicences';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { formatLicenceLabel } from '@/locales/formatLicences';
import { playHaptic } from '@/services/device/haptics';

import { CatchRecord } from './CatchRecord';
import { LicenceActions } from './LicenceActions';
import { LicenceCard } from './LicenceCard';
import { LicenceHeader } from './LicenceHeader';
import { NoLicenceScreen } from './NoLicenceScreen';
import { RevokedLicenceNotice } from './RevokedLicenceNotice';
import { ValidityNotice } from './ValidityNotice';

interface SelectedLicenceScreenProps {
  licence: Licence;
  licences: Licence[];
}

function SelectedLicenceScreen({ licence, licences }: SelectedLicenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const refreshLicence = useUserStore('licence', (state) => state.refreshLicence);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const scrollRef = useRef<ScrollView>(null);
  useFullBrightness();

  // Adding and removing start at the bottom of the screen, and their result is at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [licences.length]);

  async function refreshSelectedLicence(): Promise<void> {
    if (await refreshLicence(licence.id)) showToast(t('licence.refresh.done'));
    else playHaptic('warning');
  }

  const hasValidLicence = licences.some((other) => getLicenceStatus(other, today) === 'valid');
  const hasSeasonLicence = licences.some((other) => other.stampSeason === getSeason(today));
  const addButton = !hasValidLicence && (
    <Button
      icon="plus"
      label={hasSeasonLicence ? t('licence.addNew') : t('licence.addThisSeason')}
      onPress={() => router.push('/licence/add')}
    />
  );

  return (
    <Screen
      header={<LicenceHeader />}
      footer={addButton}
      scrollRef={scrollRef}
      onRefresh={refreshSelectedLicence}
    >
      <RevokedLicenceNotice />
      {licences.length > 1 && (
        <ChipGroup
          label={t('licence.chooseLicence')}
          choices={licences.map((other) => ({
            value: other.id,
            label: formatLicenceLabel(other, licences),
          }))}
          value={licence.id}
          onChange={(licenceId) => router.setParams({ licenceId })}
        />
      )}
      <LicenceCard licence={licence} onRefresh={refreshSelectedLicence} />
      <ValidityNotice licence={licence} hasValidLicence={hasValidLicence} />
      <SignInRequiredNotice />
      <Deferred>
        <AfterLogbookLoad>
          <CatchRecord licence={licence} />
        </AfterLogbookLoad>
        <LicenceActions licence={licence} />
      </Deferred>
    </Screen>
  );
}

/** Shows the licence with `licenceId`, or else the one that matters most today. */
export function LicenceScreen({ licenceId }: { licenceId?: string }): ReactElement {
  const licences = useLicences();
  const licence = licences.find(({ id }) => id === licenceId) ?? licences[0];
  if (!licence) return <NoLicenceScreen />;
  return <SelectedLicenceScreen licence={licence} licences={licences} />;
}
