import { PDFDocument, StandardFonts } from 'pdf-lib';
import { buildPdf } from './buildPdf';
import { PdfTypeface } from './PdfTypeface';

async function countPages(rows) {
  const table = { type: 'table', columns: [{ title: 'Item', weight: 1 }], rows };
  const data = await buildPdf({
    issuer: { name: 'Garage', lines: [] },
    title: 'Invoice',
    subtitleLines: [],
    blocks: [table],
    footer: '',
  });
  return (await PDFDocument.load(data)).getPageCount();
}

async function createTypeface() {
  return new PdfTypeface((await PDFDocument.create()).embedStandardFont(StandardFonts.Helvetica));
}

it('continues a long table on further pages', async () => {
  expect(await countPages(Array.from({ length: 60 }, () => ['Oil filter']))).toBe(3);
});

it('continues a row that is taller than a page', async () => {
  expect(await countPages([['Line\n'.repeat(70)]])).toBe(2);
});

it('breaks a word that is wider than its column', async () => {
  expect((await createTypeface()).wrapText('0000000000', 10, 30)).toEqual(['00000', '00000']);
});

it.each([
  ['Main-d’œuvre (é) \\', 'Main-d’œuvre (é) \\'],
  ['23\u202F600', '23 600'],
  ['Dvořák', 'Dvorák'],
  ['OK 🚗', 'OK ?'],
])('prints %j as %j', async (text, expectedLine) => {
  expect((await createTypeface()).wrapText(text, 10, 500)).toEqual([expectedLine]);
});
