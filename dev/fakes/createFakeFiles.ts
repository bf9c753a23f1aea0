import type { Files, PickedFile } from '../../src/services/Services';

export type FakeFiles = Files & {
  sharedFiles: { fileName: string; text: string }[];
  /** The next `pickFile` returns this file. Without one, the player cancels. */
  queuePickedFile(name: string, content: string | Uint8Array): void;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: FakeFiles['sharedFiles'] = [];
  const queuedFiles: PickedFile[] = [];

  return {
    sharedFiles,
    async shareJsonFile(fileName, text) {
      sharedFiles.push({ fileName, text });
    },
    pickFile: async () => queuedFiles.shift() ?? null,
    queuePickedFile(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      queuedFiles.push({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
    },
  };
}
