import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/services/device-services';

import manifest from './assets/generated/manifest.json';
import assetId from './assets/generated/scripture.db';

const services = createDeviceServices({ assetId, contentHash: manifest.contentHash });

registerRootComponent(() => <AppRoot services={services} />);
