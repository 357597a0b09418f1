import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ForecastDetails } from '@/components/weather/ForecastDetails';
import { MissingForecast } from '@/components/weather/MissingForecast';
import { WeatherHeader } from '@/components/weather/WeatherHeader';
import { useForecast } from '@/hooks/useForecast';
import { useDeviceStore } from '@/hooks/useStores';

export default function WeatherRoute(): ReactElement {
  const view = useForecast();
  const refresh = useDeviceStore('forecast', (state) => state.refresh);
  return (
    <Screen header={<WeatherHeader view={view} />} onRefresh={refresh}>
      {view ? <ForecastDetails view={view} /> : <MissingForecast />}
    </Screen>
  );
}
