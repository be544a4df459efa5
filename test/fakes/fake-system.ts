import type { System } from '@/services/system';

export class FakeSystem implements System {
  languageTags = ['zh-CN'];
  private backListeners: (() => void)[] = [];

  getLanguageTags = () => this.languageTags;
  setColorScheme = jest.fn();
  openAppSettings = jest.fn().mockResolvedValue(undefined);
  openWebPage = jest.fn().mockResolvedValue(undefined);

  interceptBackButton = (listener: () => void) => {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter((candidate) => candidate !== listener);
    };
  };

  pressBackButton() {
    this.backListeners.at(-1)?.();
  }
}
