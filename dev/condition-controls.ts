import { DevSettings } from 'react-native';

import { conditionsSchema, conditionsStore } from './conditions';
import type { Conditions } from './conditions';

declare global {
  var setConditions: (conditions: Partial<Conditions>) => void;
}

/** Reads the conditions from the query string, and adds `setConditions` to the console. */
export function installBrowserControls(): void {
  const parameters = Object.fromEntries(new URLSearchParams(location.search));
  conditionsStore.setState((conditions) =>
    conditionsSchema.parse({ ...conditions, ...parameters })
  );
  globalThis.setConditions = (conditions) => conditionsStore.setState(conditions);
}

export function installDevMenuControls(): void {
  for (const network of conditionsSchema.shape.network.unwrap().options) {
    DevSettings.addMenuItem(`Providers: ${network}`, () => conditionsStore.setState({ network }));
  }
}
