import type { PrivateFileSystem, SharingGateway } from '../../src/platform/files';

/** Downloads a shared or viewed file, and copies shared text. */
export function createBrowserSharing(fileSystem: PrivateFileSystem): SharingGateway {
  async function downloadFile(path: string): Promise<void> {
    Object.assign(document.createElement('a'), {
      href: await fileSystem.getFileUri(path),
      download: path.split('/').at(-1),
    }).click();
  }

  return {
    shareFile: downloadFile,
    viewFile: downloadFile,
    shareText: text => navigator.clipboard.writeText(text),
    openUrl: url => Promise.reject(new Error(`No app handles url ${url}`)),
  };
}
