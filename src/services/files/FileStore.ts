import { CommandError } from '../../../domain/commands/CommandError';
import { LIMITS } from '../../../domain/limits';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { getCollectionDefinition } from '../../../domain/registry/collections';
import type { PickedFile, PrivateFileSystem } from '../../platform/files';
import { createId } from '../../utils/createId';
import { PersistentQueue } from '../sync/PersistentQueue';
import type { FileTransport } from '../sync/transports';
import type { UploadEntry } from './uploadEntry';

/** The file id ends in the extension, because viewers choose their decoder by it. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/jpg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};

const BYTES_PER_CHUNK = (LIMITS.fileChunkLength / 4) * 3;

interface FileStoreOptions {
  accountId: string;
  fileSystem: PrivateFileSystem;
  uploads: PersistentQueue<UploadEntry>;
  transport: FileTransport;
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.fileSizeBytes) {
    throw new CommandError('file_too_large', { maximum: LIMITS.fileSizeBytes / 1024 / 1024 });
  }
}

/** An account's photos and documents in the app's private directory. */
export class FileStore {
  readonly uploads: PersistentQueue<UploadEntry>;
  private readonly directory: string;
  private readonly activeDownloads = new Map<string, Promise<void>>();

  constructor(private readonly options: FileStoreOptions) {
    this.uploads = options.uploads;
    this.directory = `accounts/${options.accountId}`;
  }

  /** Also suits generated files, such as an exported PDF, which sign-out then removes. */
  getFilePath(fileName: string): string {
    return `${this.directory}/${fileName}`;
  }

  /** Copies a picked file to private storage. It is uploaded once a saved record lists the returned id. */
  async importFile(file: PickedFile): Promise<string> {
    const extension = EXTENSIONS_BY_MIME_TYPE[file.mimeType ?? ''];
    if (!extension) {
      throw new CommandError('file_type_unsupported');
    }
    assertFileSize(file.sizeBytes ?? 0);
    return this.addFile(extension, path => this.options.fileSystem.importFile(file.uri, path));
  }

  /** Like importFile, for content that writeContent puts at the given path. */
  async addFile(extension: string, writeContent: (path: string) => Promise<void>): Promise<string> {
    const { accountId, fileSystem } = this.options;
    const id = `${accountId}_${createId()}.${extension}`;
    await writeContent(this.getFilePath(id));

    // A picker may not report the size, so the copy is measured.
    const sizeBytes = await fileSystem.getFileSize(this.getFilePath(id));
    if (sizeBytes === 0 || sizeBytes > LIMITS.fileSizeBytes) {
      await fileSystem.removeFile(this.getFilePath(id));
      assertFileSize(sizeBytes);
      throw new CommandError('file_type_unsupported');
    }

    await this.uploads.mutex.runExclusive(() =>
      this.uploads.saveEntries([
        {
          formatVersion: 1,
          id,
          sequence: this.uploads.getNextSequence(),
          parent: null,
          chunkCount: Math.ceil(sizeBytes / BYTES_PER_CHUNK),
          sentChunkCount: 0,
          attemptCount: 0,
          isRejected: false,
        },
      ]),
    );
    return id;
  }

  /** Gives each imported file its parent: the first record that lists it. */
  attachUploads(listWrites: () => RecordWrite[]): Promise<void> {
    return this.uploads.mutex.runExclusive(async () => {
      const unattachedUploads = this.uploads.getEntries().filter(upload => !upload.parent);
      for (const upload of unattachedUploads) {
        const write = listWrites().find(
          ({ collection, record }) =>
            !record.isDeleted &&
            getCollectionDefinition(collection).getFileIds?.(record).includes(upload.id),
        );
        if (write) {
          await this.uploads.saveEntries([
            { ...upload, parent: { collection: write.collection, id: write.record.id } },
          ]);
        }
      }
    });
  }

  async discardUpload(fileId: string): Promise<void> {
    await this.uploads.mutex.runExclusive(() => this.uploads.removeEntries([fileId]));
    await this.options.fileSystem.removeFile(this.getFilePath(fileId));
  }

  /** Returns the file's local path, after downloading the file if it is not cached. */
  async fetchFile(fileId: string): Promise<string> {
    const path = this.getFilePath(fileId);
    if (!(await this.options.fileSystem.hasFile(path))) {
      const download =
        this.activeDownloads.get(fileId) ??
        this.downloadFile(fileId).finally(() => this.activeDownloads.delete(fileId));
      this.activeDownloads.set(fileId, download);
      await download;
    }
    return path;
  }

  /** Keeps only the files that the server does not have yet. */
  async removeCachedFiles(): Promise<void> {
    const { fileSystem } = this.options;
    for (const fileName of await fileSystem.listFiles(this.directory)) {
      if (!this.uploads.findEntry(fileName)) {
        await fileSystem.removeFile(this.getFilePath(fileName));
      }
    }
  }

  /** Each chunk is stored as it arrives, so an interrupted download resumes. */
  private async downloadFile(fileId: string): Promise<void> {
    const { fileSystem, transport } = this.options;
    const chunkCount = await transport.fetchChunkCount(fileId);
    const chunkPaths = Array.from({ length: chunkCount }, (_, index) =>
      this.getFilePath(`${fileId}.chunk${index}`),
    );

    for (const [chunkIndex, chunkPath] of chunkPaths.entries()) {
      if (!(await fileSystem.hasFile(chunkPath))) {
        await fileSystem.writeBase64(chunkPath, await transport.fetchChunk(fileId, chunkIndex));
      }
    }
    const chunks = await Promise.all(chunkPaths.map(chunkPath => fileSystem.readBase64(chunkPath)));
    await fileSystem.writeBase64(this.getFilePath(fileId), chunks.join(''));
    await Promise.all(chunkPaths.map(chunkPath => fileSystem.removeFile(chunkPath)));
  }
}
