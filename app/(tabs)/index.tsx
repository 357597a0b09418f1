import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInRequiredNotice } from '@/components/account/SignInRequiredNotice';
import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import { GuideLogNotice } from '@/components/guide/GuideLogNotice';
import { HomeHeader } from '@/components/home/HomeHeader';
import { QuickActions } from '@/components/home/QuickActions';
import { HomeLicenceCard } from '@/components/licence/HomeLicenceCard';
import { NearbyClosures } from '@/components/regulations/NearbyClosures';
import { AfterLogbookLoad } from '@/components/shell/AfterLogbookLoad';
import { SurveyBanner } from '@/components/surveys/SurveyBanner';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { WeatherStrip } from '@/components/weather/WeatherStrip';
import { useAppStore, useDeviceStore, useIsSignedIn } from '@/hooks/useStores';

export default function HomeRoute(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const refreshStores = useAppStore((state) => state.refreshStores);
  const { hasDismissedWelcome } = useDeviceStore('preferences', (state) => state.preferences);
  if (!isSignedIn && !hasDismissedWelcome) return <Redirect href="/welcome" />;

  return (
    <Screen header={<HomeHeader />} onRefresh={refreshStores}>
      <HomeLicenceCard />
      <QuickActions />
      {isSignedIn && <SignInRequiredNotice />}
      <StaleContentNotice />
      <AfterLogbookLoad>{isSignedIn && <GuideLogNotice />}</AfterLogbookLoad>
      <Deferred>
        <NearbyClosures />
        <AfterLogbookLoad>{isSignedIn && <SurveyBanner />}</AfterLogbookLoad>
        <WeatherStrip />
      </Deferred>
    </Screen>
  );
}
