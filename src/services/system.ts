import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, BackHandler, Linking } from 'react-native';
import type { ColorSchemeName } from 'react-native';

export interface System {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  /** Sets the scheme of native dialogs and the keyboard. `unspecified` follows the device. */
  setColorScheme: (scheme: ColorSchemeName) => void;
  /** The latest `listener` consumes Android's Back. Returns a function that removes it. */
  interceptBackButton: (listener: () => void) => () => void;
  openAppSettings: () => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
}

export const deviceSystem: System = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
};
