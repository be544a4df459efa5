import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays awake while any `tag` is enabled. */
export function setKeepAwake(isEnabled: boolean, tag: string): void {
  const request = isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
  // Android rejects both calls once the activity is destroyed, which has released the flag anyway.
  request.catch(() => undefined);
}
