import type { PickedFile } from '../../src/platform/files';
import { buildPdf } from '../../src/services/export/buildPdf';

export async function createSamplePdf(title: string): Promise<PickedFile> {
  const data = await buildPdf({
    issuer: { name: 'Toyota RAV4', lines: ['RAD 482 K'] },
    title,
    subtitleLines: [],
    blocks: [{ type: 'paragraph', text: 'Sample document for development.' }],
    footer: title,
  });
  return {
    uri: `data:application/pdf;base64,${data}`,
    name: 'sample.pdf',
    mimeType: 'application/pdf',
    sizeBytes: null,
  };
}
