/** Paths are relative to the app's private directory. Writes create parent directories. */
export interface PrivateFileSystem {
  /** Moves a PickedFile, so that no temporary copy outlives sign-out. */
  importFile(sourceUri: string, path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Atomic: the path holds all of the data or does not exist. */
  writeBase64(path: string, data: string): Promise<void>;
  /** Appends UTF-8 text to an existing file. */
  appendText(path: string, text: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Does nothing when the file is missing. */
  removeFile(path: string): Promise<void>;
  /** Returns file names; none when the directory is missing. */
  listFiles(directory: string): Promise<string[]>;
  getFileUri(path: string): Promise<string>;
}

/** A temporary file, valid until it is imported or the app next starts. */
export interface PickedFile {
  uri: string;
  name: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  /** Returns a JPEG or PNG of at most 1,280 px a side. */
  pickPhoto(source: 'camera' | 'gallery'): Promise<PickedFile | null>;
  pickDocument(type: 'pdf' | 'csv'): Promise<PickedFile | null>;
}

/** Hands a file of PrivateFileSystem, text or a URL to another app. */
export interface SharingGateway {
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  viewFile(path: string, mimeType: string): Promise<void>;
  /** Rejects when no app handles the URL. */
  openUrl(url: string): Promise<void>;
}
