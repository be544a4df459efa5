import { router } from 'expo-router';

import type { ReaderLink } from './reader-target';

/** Closes the screens above the tabs and moves the Bible tab to `link`. */
export function openBibleTab(link: ReaderLink): void {
  router.dismissTo({ pathname: '/bible', params: { ...link } });
}
