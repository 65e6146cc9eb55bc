import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../files';

// A quality below 1 makes the library re-encode the photo, and "compatible" converts HEIC to JPEG.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1280,
  maxHeight: 1280,
  quality: 0.7,
  assetRepresentationMode: 'compatible',
} as const;

// Android providers report CSV files under several types, including Excel's.
const DOCUMENT_TYPES = {
  pdf: [types.pdf],
  csv: [types.csv, types.plainText, types.xls].flat(),
};

async function pickPhoto(source: 'camera' | 'gallery'): Promise<PickedFile | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  // The promise resolves on cancellation and on error too.
  const response = await launchPicker(PHOTO_OPTIONS);
  if (response.errorCode) {
    throw new Error(`Image picker failed with errorCode ${response.errorCode}`);
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.fileName ?? null,
    mimeType: asset.type ?? null,
    sizeBytes: asset.fileSize ?? null,
  };
}

async function pickDocument(type: 'pdf' | 'csv'): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: DOCUMENT_TYPES[type] });
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: `picked.${type}` }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy returned status ${copy.status}`);
    }
    return { uri: copy.localUri, name: file.name, mimeType: file.type, sizeBytes: file.size };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const nativeFilePicker: FilePicker = { pickPhoto, pickDocument };
