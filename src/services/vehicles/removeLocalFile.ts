import { Account } from '../account/Account';

/** Removes the phone's copy of a file whose record is deleted. */
export async function removeLocalFile(
  { files, device, isGuest }: Account,
  fileId: string,
): Promise<void> {
  if (isGuest) {
    await files.discardUpload(fileId);
  } else if (!files.uploads.findEntry(fileId)) {
    // A pending upload is the only copy, and the server can still reject the deletion.
    await device.fileSystem.removeFile(files.getFilePath(fileId));
  }
}
