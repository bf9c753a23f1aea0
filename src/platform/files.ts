import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../services/Services';

export const files: Files = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },

  async pickFile() {
    // Any type, because chat apps relabel JSON files. No copy, because the picker would make it on the main
    // thread, before the size is known.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
  },
};
