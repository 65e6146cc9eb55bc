import { PageSizes, rgb, type PDFDocument, type PDFImage, type PDFPage } from 'pdf-lib';
import { lightTheme } from '../../constants/theme';
import { PdfTypeface } from './PdfTypeface';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const FOOTER_HEIGHT = 64;
const LINE_SPACING = 1.4;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export interface TextRun {
  text: string;
  size?: number;
  isBold?: boolean;
  /** #RRGGBB */
  color?: string;
}

/** x is measured from the left margin, in points. */
export interface TextColumn {
  x: number;
  width: number;
  align?: 'right';
  runs: TextRun[];
}

type TextLine = Required<TextRun>;

function parseColor(hexColor: string) {
  const readChannel = (offset: number) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return rgb(readChannel(1), readChannel(3), readChannel(5));
}

function sumLineHeights(lines: TextLine[]): number {
  return lines.reduce((height, line) => height + line.size * LINE_SPACING, 0);
}

/** Draws from the top of an A4 page downward, and adds pages as they fill. */
export class PdfLayout {
  /** Called at the top of each further page; a table repeats its header here. */
  onPageAdded: (() => void) | null = null;
  private readonly typefacesByPage = new Map<PDFPage, PdfTypeface>();
  private page: PDFPage;
  private cursorY = PAGE_HEIGHT - MARGIN;

  constructor(
    readonly document: PDFDocument,
    private readonly typefaces: { regular: PdfTypeface; bold: PdfTypeface },
  ) {
    this.page = this.createPage();
  }

  addSpace(height: number): void {
    this.cursorY -= height;
  }

  /** Starts a new page unless height fits on this one. */
  reserveHeight(height: number): void {
    if (this.cursorY - height < FOOTER_HEIGHT) {
      this.page = this.createPage();
      this.cursorY = PAGE_HEIGHT - MARGIN;
      this.onPageAdded?.();
    }
  }

  /** Draws columns side by side. A row stays on one page unless it is taller than half a page. */
  drawRow(columns: TextColumn[]): void {
    const cells = columns.map(column => ({ column, lines: this.wrapColumn(column) }));
    while (cells.some(cell => cell.lines.length > 0)) {
      this.reserveHeight(
        Math.min(PAGE_HEIGHT / 2, Math.max(...cells.map(cell => sumLineHeights(cell.lines)))),
      );
      this.cursorY = Math.min(...cells.map(cell => this.drawFittingLines(cell.column, cell.lines)));
    }
  }

  drawRule(color = lightTheme.colors.border, x = 0): void {
    const y = this.cursorY - 5;
    this.page.drawLine({
      start: { x: MARGIN + x, y },
      end: { x: PAGE_WIDTH - MARGIN, y },
      thickness: 0.75,
      color: parseColor(color),
    });
    this.addSpace(11);
  }

  drawImageRow(images: PDFImage[], cellSize: number): void {
    this.reserveHeight(cellSize);
    images.forEach((image, index) => {
      const size = image.scaleToFit(cellSize - 6, cellSize - 6);
      this.page.drawImage(image, {
        ...size,
        x: MARGIN + index * cellSize,
        y: this.cursorY - size.height,
      });
    });
    this.addSpace(cellSize);
  }

  /** Call this last, when the page count is known. */
  drawFooters(text: string): void {
    const pages = this.document.getPages();
    const style = { size: 8, color: lightTheme.colors.mutedText };
    pages.forEach((page, pageIndex) => {
      this.page = page;
      this.cursorY = FOOTER_HEIGHT - 20;
      const columns: TextColumn[] = [
        { x: 0, width: CONTENT_WIDTH - 60, runs: [{ ...style, text }] },
        {
          x: 0,
          width: CONTENT_WIDTH,
          align: 'right',
          runs: [{ ...style, text: `${pageIndex + 1} / ${pages.length}` }],
        },
      ];
      columns.forEach(column => this.drawFittingLines(column, this.wrapColumn(column), 0));
    });
  }

  private createPage(): PDFPage {
    const page = this.document.addPage(PageSizes.A4);
    page.drawRectangle({
      x: 0,
      y: PAGE_HEIGHT - 8,
      width: PAGE_WIDTH,
      height: 8,
      color: parseColor(lightTheme.colors.brand),
    });
    return page;
  }

  private getTypeface(isBold: boolean): PdfTypeface {
    return isBold ? this.typefaces.bold : this.typefaces.regular;
  }

  /** pdf-lib adds an entry to the page's font dictionary each time that a font is set or passed. */
  private selectTypeface(typeface: PdfTypeface): void {
    if (this.typefacesByPage.get(this.page) !== typeface) {
      this.typefacesByPage.set(this.page, typeface);
      this.page.setFont(typeface.font);
    }
  }

  private wrapColumn({ runs, width }: TextColumn): TextLine[] {
    return runs.flatMap(({ text, size = 10, isBold = false, color = lightTheme.colors.text }) =>
      this.getTypeface(isBold)
        .wrapText(text, size, width)
        .map(lineText => ({ text: lineText, size, isBold, color })),
    );
  }

  /** Draws the lines that fit above minY, removes them from lines, and returns the y below the last. */
  private drawFittingLines(column: TextColumn, lines: TextLine[], minY = FOOTER_HEIGHT): number {
    let y = this.cursorY;
    while (lines[0] && y - lines[0].size >= minY) {
      const { text, size, isBold, color } = lines[0];
      const typeface = this.getTypeface(isBold);
      const indent = column.align === 'right' ? column.width - typeface.measureText(text, size) : 0;
      this.selectTypeface(typeface);
      this.page.drawText(text, {
        x: MARGIN + column.x + indent,
        y: y - size,
        size,
        color: parseColor(color),
      });
      y -= size * LINE_SPACING;
      lines.shift();
    }
    return y;
  }
}
