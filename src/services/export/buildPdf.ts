import { PDFDocument, StandardFonts } from 'pdf-lib';
import { lightTheme } from '../../constants/theme';
import { drawPdfBlock } from './drawPdfBlock';
import type { PdfContent } from './PdfContent';
import { CONTENT_WIDTH, PdfLayout } from './PdfLayout';
import { PdfTypeface } from './PdfTypeface';

const BLOCK_GAP = 10;

function drawLetterhead(layout: PdfLayout, { issuer, title, subtitleLines }: PdfContent): void {
  const createMutedRuns = (lines: string[]) =>
    lines.map(text => ({ text, color: lightTheme.colors.mutedText }));
  const width = CONTENT_WIDTH / 2;
  layout.drawRow([
    {
      x: 0,
      width: width - BLOCK_GAP,
      runs: [{ text: issuer.name, size: 18, isBold: true }, ...createMutedRuns(issuer.lines)],
    },
    {
      x: width,
      width,
      align: 'right',
      runs: [
        { text: title, size: 18, isBold: true, color: lightTheme.tones.brand.text },
        ...createMutedRuns(subtitleLines),
      ],
    },
  ]);
  layout.addSpace(BLOCK_GAP);
  layout.drawRule();
}

/** Returns an A4 PDF in base64. */
export async function buildPdf(content: PdfContent): Promise<string> {
  const document = await PDFDocument.create();
  document.setTitle(content.title);
  const layout = new PdfLayout(document, {
    regular: new PdfTypeface(document.embedStandardFont(StandardFonts.Helvetica)),
    bold: new PdfTypeface(document.embedStandardFont(StandardFonts.HelveticaBold)),
  });

  drawLetterhead(layout, content);
  for (const block of content.blocks) {
    layout.addSpace(BLOCK_GAP);
    await drawPdfBlock(layout, block);
  }
  layout.drawFooters(content.footer);
  // Compressing a page is slow, so pdf-lib yields more often than its default of 50 objects.
  return document.saveAsBase64({ objectsPerTick: 3 });
}
