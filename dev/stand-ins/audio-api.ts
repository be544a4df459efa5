import { Asset } from 'expo-asset';

import type { AudioApi } from '@/services/audio-api';
import type { FileStorage } from '@/services/file-storage';

import { conditionsStore } from '../conditions';
import toneAssetId from '../generated/tone.wav';
import { simulateTransfer } from './simulate-request';

const undecodableUri = 'data:audio/wav;base64,AAAA';

/** Serves the same tone file for every chapter. */
export function createStandInAudioApi(fileStorage: FileStorage): AudioApi {
  const toneUri = Asset.fromModule(toneAssetId).uri;
  return {
    getStreamSource: () => ({
      uri: conditionsStore.getState().network === 'failing' ? undecodableUri : toneUri,
    }),
    async downloadChapter(_reference, path, options) {
      await simulateTransfer(options);
      await fileStorage.download(toneUri, path);
    },
  };
}
