import { deviceSystem } from '@/services/system';
import type { System } from '@/services/system';

const backListeners: (() => void)[] = [];

export const browserSystem: System = {
  ...deviceSystem,
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
  openAppSettings: async () => console.info('A phone opens the system settings here.'),
  // The Escape key stands in for Android's Back button.
  interceptBackButton(listener) {
    const handleKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && backListeners.at(-1) === listener) setTimeout(listener);
    };
    backListeners.push(listener);
    document.addEventListener('keyup', handleKey);
    return () => {
      backListeners.splice(backListeners.indexOf(listener), 1);
      document.removeEventListener('keyup', handleKey);
    };
  },
};
