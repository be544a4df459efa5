import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const tag = 'downloads';

export function setKeepAwake(isEnabled: boolean): void {
  const request = isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
  // Android rejects both calls once the activity is destroyed, which has released the flag anyway.
  request.catch(() => undefined);
}
