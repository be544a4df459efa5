import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';

import { createDevServices } from './dev-services';
import manifest from './generated/manifest.json';
import { StandInBanner } from './stand-in-banner';

const services = createDevServices();

registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    {manifest.isStandIn && <StandInBanner />}
  </>
));
