import './locales/i18n';

import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { ServicesContext } from './hooks/useStores';
import type { Services } from './services/services';

const routes = require.context('./app');

export function createApp(services: Services): ComponentType {
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
