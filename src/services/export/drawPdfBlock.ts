import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import { lightTheme } from '../../constants/theme';
import { forEachInTimeSlices } from '../../utils/forEachInTimeSlices';
import type { PdfBlock, PdfCell, PdfTable } from './PdfContent';
import { CONTENT_WIDTH, PdfLayout, type TextRun } from './PdfLayout';

const { colors, tones } = lightTheme;
const COLUMN_GAP = 12;
const PHOTOS_PER_ROW = 4;
const ROW_BATCH_SIZE = 5;
/** Room for a title and the first row under it, so that a title never ends a page. */
const MIN_SECTION_HEIGHT = 90;

type BlockOf<Type extends PdfBlock['type']> = Extract<PdfBlock, { type: Type }>;

function createTitleRun(text: string): TextRun {
  return { text: text.toUpperCase(), size: 8, isBold: true, color: colors.mutedText };
}

function createCellRuns(cell: string | PdfCell = ''): TextRun[] {
  if (typeof cell === 'string') {
    return [{ text: cell }];
  }
  const mainRun = {
    text: cell.text,
    isBold: Boolean(cell.tone),
    color: cell.tone && tones[cell.tone].text,
  };
  return cell.detail
    ? [mainRun, { text: cell.detail, size: 9, color: colors.mutedText }]
    : [mainRun];
}

/** Gives each column its x and width, in proportion to its weight. */
function positionColumns<Column extends { weight: number }>(columns: Column[]) {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const widthPerWeight = (CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1)) / totalWeight;
  let nextX = 0;
  return columns.map(column => {
    const positionedColumn = { ...column, x: nextX, width: column.weight * widthPerWeight };
    nextX += positionedColumn.width + COLUMN_GAP;
    return positionedColumn;
  });
}

async function drawTable(layout: PdfLayout, table: PdfTable): Promise<void> {
  const columns = positionColumns(table.columns);
  function drawHeader() {
    layout.drawRow(columns.map(column => ({ ...column, runs: [createTitleRun(column.title)] })));
    layout.drawRule(colors.text);
  }
  function drawTableRow(row: PdfTable['rows'][number]) {
    layout.drawRow(
      columns.map((column, index) => ({ ...column, runs: createCellRuns(row[index]) })),
    );
    layout.drawRule();
  }

  layout.reserveHeight(MIN_SECTION_HEIGHT / 2);
  drawHeader();
  layout.onPageAdded = drawHeader;
  await forEachInTimeSlices(table.rows, rows => rows.forEach(drawTableRow), ROW_BATCH_SIZE);
  layout.onPageAdded = null;
}

function drawDetails(layout: PdfLayout, { groups }: BlockOf<'details'>): void {
  layout.drawRow(
    positionColumns(
      groups.map(({ title, lines }) => ({
        weight: 1,
        runs: [
          createTitleRun(title),
          ...lines.map((text, index) => ({ text, isBold: index === 0 })),
        ],
      })),
    ),
  );
  layout.addSpace(8);
}

function drawTotals(layout: PdfLayout, { rows }: BlockOf<'totals'>): void {
  const width = CONTENT_WIDTH / 4;
  layout.reserveHeight(rows.length * 22);
  for (const { label, value, isEmphasized } of rows) {
    const style = isEmphasized ? { size: 13, isBold: true } : {};
    layout.drawRow([
      { x: 2 * width, width, runs: [{ ...style, text: label }] },
      { x: 3 * width, width, align: 'right', runs: [{ ...style, text: value }] },
    ]);
    layout.addSpace(3);
  }
}

async function drawPhotos(layout: PdfLayout, { photos }: BlockOf<'photos'>): Promise<void> {
  const { document } = layout;
  for (const row of splitIntoBatches(photos, PHOTOS_PER_ROW)) {
    const images = await Promise.all(
      row.map(({ format, data }) =>
        format === 'png' ? document.embedPng(data) : document.embedJpg(data),
      ),
    );
    layout.drawImageRow(images, CONTENT_WIDTH / PHOTOS_PER_ROW);
  }
}

export async function drawPdfBlock(layout: PdfLayout, block: PdfBlock): Promise<void> {
  const drawText = (run: TextRun) => layout.drawRow([{ x: 0, width: CONTENT_WIDTH, runs: [run] }]);
  switch (block.type) {
    case 'heading':
      layout.reserveHeight(MIN_SECTION_HEIGHT);
      return drawText({ text: block.text, size: 13, isBold: true });
    case 'paragraph':
      return drawText({ text: block.text, color: block.isMuted ? colors.mutedText : colors.text });
    case 'details':
      return drawDetails(layout, block);
    case 'table':
      return drawTable(layout, block);
    case 'totals':
      return drawTotals(layout, block);
    case 'photos':
      return drawPhotos(layout, block);
  }
}
