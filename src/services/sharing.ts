import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
}

export interface Sharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** `location` is the URI or absolute path of a PNG file. */
  shareImage: (location: string) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export const deviceSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareImage(location) {
    const uri = location.startsWith('/') ? `file://${location}` : location;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async pickFile() {
    // Every type is accepted, because chat apps change the extension of the files they deliver.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
