import { ExpoRoot } from 'expo-router';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
