import BlobUtil from 'react-native-blob-util';
import type { PrivateFileSystem } from '../files';

const { fs } = BlobUtil;

function getAbsolutePath(path: string): string {
  return `${fs.dirs.DocumentDir}/${path}`;
}

async function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  // mkdir rejects when the directory exists, also when a concurrent call has just created it.
  await fs.mkdir(directory).catch(async (error: unknown) => {
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  });
}

async function removeFile(path: string): Promise<void> {
  if (await fs.exists(getAbsolutePath(path))) {
    await fs.unlink(getAbsolutePath(path));
  }
}

export const nativeFileSystem: PrivateFileSystem = {
  async importFile(sourceUri, path) {
    await createParentDirectory(getAbsolutePath(path));
    await removeFile(path);
    const sourcePath = decodeURIComponent(sourceUri.replace('file://', ''));
    await fs.cp(sourcePath, getAbsolutePath(path));
    await fs.unlink(sourcePath);
  },
  readBase64: path => fs.readFile(getAbsolutePath(path), 'base64'),
  async writeBase64(path, data) {
    const temporaryPath = `${getAbsolutePath(path)}.tmp`;
    await createParentDirectory(temporaryPath);
    await fs.writeFile(temporaryPath, data, 'base64');
    await removeFile(path);
    await fs.mv(temporaryPath, getAbsolutePath(path));
  },
  async appendText(path, text) {
    await fs.appendFile(getAbsolutePath(path), text, 'utf8');
  },
  hasFile: path => fs.exists(getAbsolutePath(path)),
  getFileSize: async path => Number((await fs.stat(getAbsolutePath(path))).size),
  removeFile,
  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    return (await fs.exists(absolutePath)) ? fs.ls(absolutePath) : [];
  },
  getFileUri: async path => `file://${encodeURI(getAbsolutePath(path))}`,
};
