import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { AppRoot } from '@/app-root';

import { createDevServices } from './dev-services';
import manifest from './generated/manifest.json';
import { StandInBanner } from './stand-in-banner';

const services = createDevServices();

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    <AppRoot services={services} />
    {manifest.isStandIn && <StandInBanner />}
  </View>
));
