import { Base64 } from 'js-base64';
import type { PrivateFileSystem } from '../../src/platform/files';
import type { KeyValueStorage } from '../../src/platform/storage';

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  pdf: 'application/pdf',
  csv: 'text/csv',
};

/** Keeps files as base64 text in a storage. Source and result URIs are data: URIs. */
export function createFakeFileSystem(storage: KeyValueStorage): PrivateFileSystem {
  /** Encoded only when the file is read, so that appending takes constant time. */
  const appendedTextByPath = new Map<string, string>();

  function writeBase64(path: string, data: string): Promise<void> {
    appendedTextByPath.delete(path);
    return storage.setItem(path, data);
  }

  async function readStoredData(path: string): Promise<string> {
    const data = await storage.getItem(path);
    if (data === null) {
      throw new Error(`ENOENT: no such file ${path}`);
    }
    return data;
  }

  async function readBase64(path: string): Promise<string> {
    const data = await readStoredData(path);
    const appendedText = appendedTextByPath.get(path);
    return appendedText ? Base64.encode(Base64.decode(data) + appendedText) : data;
  }

  return {
    importFile: (sourceUri, path) => writeBase64(path, sourceUri.slice(sourceUri.indexOf(',') + 1)),
    readBase64,
    writeBase64,
    async appendText(path, text) {
      await readStoredData(path);
      appendedTextByPath.set(path, (appendedTextByPath.get(path) ?? '') + text);
    },
    hasFile: async path => (await storage.getItem(path)) !== null,
    getFileSize: async path =>
      Math.floor(((await readBase64(path)).replaceAll('=', '').length * 3) / 4),
    removeFile: path => storage.removeItem(path),
    async listFiles(directory) {
      const paths = await storage.getAllKeys();
      return paths
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1));
    },
    async getFileUri(path) {
      const mimeType =
        MIME_TYPES_BY_EXTENSION[path.split('.').at(-1) ?? ''] ?? 'application/octet-stream';
      return `data:${mimeType};base64,${await readBase64(path)}`;
    },
  };
}
