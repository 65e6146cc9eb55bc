import { Account } from '../account/Account';

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  webp: 'image/webp',
};

/** Opens a file in the device's viewer, after downloading it if it is not cached. */
export async function viewStoredFile({ files, device }: Account, fileId: string): Promise<void> {
  const extension = fileId.slice(fileId.lastIndexOf('.') + 1);
  await device.sharing.viewFile(
    await files.fetchFile(fileId),
    MIME_TYPES_BY_EXTENSION[extension] ?? 'image/jpeg',
  );
}
