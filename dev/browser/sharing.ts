import { getDocumentAsync } from 'expo-document-picker';

import { deviceSharing } from '@/services/sharing';
import type { Sharing } from '@/services/sharing';

function downloadFile(url: string, name: string): void {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

/** Downloads what a phone would pass to the share sheet. */
export const browserSharing: Sharing = {
  copyText: deviceSharing.copyText,
  shareText: (text) =>
    browserSharing.shareTextFile({ name: 'lamplight.txt', mimeType: 'text/plain', text }),
  shareTextFile: async ({ name, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), name),
  shareImage: async (dataUri) => downloadFile(dataUri, 'lamplight.png'),
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};
