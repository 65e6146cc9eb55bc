import type { FilePicker, PickedFile } from '../../src/platform/files';

/** Returns the queued files in order. With none queued, the user cancels. */
export class FakeFilePicker implements FilePicker {
  readonly queuedFiles: PickedFile[] = [];

  async pickPhoto() {
    return this.queuedFiles.shift() ?? null;
  }

  async pickDocument() {
    return this.queuedFiles.shift() ?? null;
  }
}
