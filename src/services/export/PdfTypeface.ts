import type { PDFFont } from 'pdf-lib';

/** Measures and wraps text in one of the standard PDF fonts, which cover Western European text only. */
export class PdfTypeface {
  private readonly supportedCodePoints: Set<number>;
  private readonly widthsByCharacter = new Map<string, number>();

  constructor(readonly font: PDFFont) {
    this.supportedCodePoints = new Set(font.getCharacterSet());
  }

  measureText(text: string, size: number): number {
    let width = 0;
    for (const character of text) {
      const characterWidth =
        this.widthsByCharacter.get(character) ?? this.font.widthOfTextAtSize(character, 1);
      this.widthsByCharacter.set(character, characterWidth);
      width += characterWidth;
    }
    return width * size;
  }

  /** Returns drawable lines of at most maxWidth. A word that is longer than a line is broken. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    const lines: string[] = [];
    for (const paragraph of text.split(/\r?\n/)) {
      const words = this.replaceUnsupportedCharacters(paragraph).match(/[^ ]+ ?/g) ?? [];
      const segments = words.flatMap(word =>
        this.measureText(word, size) > maxWidth ? [...word] : [word],
      );
      let line = '';
      for (const segment of segments) {
        if (line && this.measureText(line + segment.trimEnd(), size) > maxWidth) {
          lines.push(line.trimEnd());
          line = '';
        }
        line += segment;
      }
      lines.push(line.trimEnd());
    }
    return lines;
  }

  /** A character outside the font loses its accent, or else becomes a question mark. */
  private replaceUnsupportedCharacters(text: string): string {
    const isSupported = (character: string) =>
      this.supportedCodePoints.has(character.codePointAt(0) ?? 0);
    return text.normalize('NFC').replace(/[^ -~]/gu, character => {
      const candidates = [
        character,
        /\s/.test(character) ? ' ' : character.normalize('NFKD').charAt(0),
      ];
      return candidates.find(isSupported) ?? '?';
    });
  }
}
