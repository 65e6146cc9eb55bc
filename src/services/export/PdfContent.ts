import type { Tone } from '../../constants/theme';

export interface PdfCell {
  text: string;
  /** A muted second line. */
  detail?: string;
  tone?: Tone;
}

export interface PdfTable {
  type: 'table';
  /** weight is the column's share of the page width. */
  columns: { title: string; weight: number; align?: 'right' }[];
  rows: (string | PdfCell)[][];
}

export type PdfBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string; isMuted?: boolean }
  /** Titled groups side by side, such as the customer and the vehicle. The first line is bold. */
  | { type: 'details'; groups: { title: string; lines: string[] }[] }
  | { type: 'totals'; rows: { label: string; value: string; isEmphasized?: boolean }[] }
  /** JPEG or PNG data in base64, four to a row. */
  | { type: 'photos'; photos: { format: 'jpg' | 'png'; data: string }[] }
  | PdfTable;

/** Every string is already translated and formatted. */
export interface PdfContent {
  /** At the top left: the garage, or the vehicle of a history report. */
  issuer: { name: string; lines: string[] };
  /** At the top right. */
  title: string;
  subtitleLines: string[];
  blocks: PdfBlock[];
  /** On every page, beside the page number. */
  footer: string;
}
