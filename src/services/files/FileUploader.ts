import { LIMITS } from '../../../domain/limits';
import type { DeviceServices } from '../../platform/PlatformServices';
import { isPermissionDenied } from '../../utils/errorCodes';
import { RecordCache } from '../cache/RecordCache';
import { PersistentQueue } from '../sync/PersistentQueue';
import type { StepResult } from '../sync/QueueWorker';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from '../sync/retryPolicy';
import type { FileTransport } from '../sync/transports';
import { FileStore } from './FileStore';
import type { UploadEntry } from './uploadEntry';

interface FileUploaderOptions {
  files: FileStore;
  cache: RecordCache;
  transport: FileTransport;
  device: Pick<DeviceServices, 'fileSystem' | 'isOnline'>;
}

type UploadParent = NonNullable<UploadEntry['parent']>;

/** Uploads files chunk by chunk, apart from the Outbox, so that a photo never delays a command. */
export class FileUploader {
  private readonly uploads: PersistentQueue<UploadEntry>;

  constructor(private readonly options: FileUploaderOptions) {
    this.uploads = options.files.uploads;
  }

  /** Uploads the first file whose parent record the server has confirmed. */
  async uploadNextFile(): Promise<StepResult> {
    const { cache, files } = this.options;
    for (const upload of this.uploads.getEntries()) {
      if (!upload.parent || upload.isRejected || upload.attemptCount >= MAX_ATTEMPT_COUNT) {
        continue;
      }
      const [parentRecord] = await cache.loadRecords(upload.parent.collection, [upload.parent.id]);
      if (parentRecord?.isDeleted) {
        await files.discardUpload(upload.id);
      } else if (parentRecord) {
        return this.sendFile(upload, upload.parent).catch(error =>
          this.recordFailure(upload.id, error),
        );
      }
    }
    return 'idle';
  }

  private async sendFile(upload: UploadEntry, parent: UploadParent): Promise<StepResult> {
    const { files, transport, device } = this.options;
    const { id, chunkCount } = upload;
    const data = await device.fileSystem.readBase64(files.getFilePath(id));

    await transport.sendFileRecord(id, {
      parentCollection: parent.collection,
      parentId: parent.id,
      chunkCount,
    });
    for (let chunkIndex = upload.sentChunkCount; chunkIndex < chunkCount; chunkIndex += 1) {
      const offset = chunkIndex * LIMITS.fileChunkLength;
      await transport.sendChunk(
        id,
        chunkIndex,
        data.slice(offset, offset + LIMITS.fileChunkLength),
      );
      await this.updateUpload(id, { sentChunkCount: chunkIndex + 1, attemptCount: 0 });
    }
    await this.uploads.mutex.runExclusive(() => this.uploads.removeEntries([id]));
    return 'processed';
  }

  private async recordFailure(fileId: string, error: unknown): Promise<StepResult> {
    if (isPermissionDenied(error)) {
      await this.updateUpload(fileId, { isRejected: true });
      return 'processed';
    }
    if (!this.options.device.isOnline.getValue()) {
      return 'idle';
    }
    const attemptCount = (this.uploads.findEntry(fileId)?.attemptCount ?? 0) + 1;
    await this.updateUpload(fileId, { attemptCount });
    return { retryDelayMs: getRetryDelayMs(attemptCount) };
  }

  private updateUpload(fileId: string, changes: Partial<UploadEntry>): Promise<void> {
    return this.uploads.mutex.runExclusive(async () => {
      const upload = this.uploads.findEntry(fileId);
      await this.uploads.saveEntries(upload ? [{ ...upload, ...changes }] : []);
    });
  }
}
