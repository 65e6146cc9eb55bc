import type { FilePicker, PickedFile } from '../../src/platform/files';

const ACCEPTED_TYPES = { pdf: 'application/pdf', csv: '.csv,.tsv,.txt' };

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files![0]!;
      const reader = new FileReader();
      reader.onload = () =>
        resolve({
          uri: String(reader.result),
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
        });
      reader.readAsDataURL(file);
    };
    input.click();
  });
}

/** The camera and the gallery both open the browser's file dialog. */
export const browserFilePicker: FilePicker = {
  pickPhoto: () => pickFile('image/jpeg,image/png'),
  pickDocument: type => pickFile(ACCEPTED_TYPES[type]),
};
