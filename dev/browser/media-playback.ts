/**
 * expo-audio's web player discards the promise of `play()`, which rejects when a source fails or is
 * replaced. The failure also arrives as a status event, as it does on a phone.
 */
export function handlePlayRejections(): void {
  HTMLAudioElement.prototype.play = function (this: HTMLAudioElement) {
    return HTMLMediaElement.prototype.play.call(this).catch(() => undefined);
  };
}
