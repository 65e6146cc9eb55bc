/** The average width of a character at the axis font size. */
const CHARACTER_WIDTH = 6.5;
const MIN_LABEL_GAP = 4;

interface Axis {
  labels: string[];
  width: number;
  highlightedIndex: number;
}

/** Skips labels at a regular interval when they would overlap, and never the highlighted one. */
export function isAxisLabelVisible(
  { labels, width, highlightedIndex }: Axis,
  index: number,
): boolean {
  const labelWidth = Math.max(...labels.map(label => label.length)) * CHARACTER_WIDTH;
  const interval = Math.ceil(((labelWidth + MIN_LABEL_GAP) * labels.length) / width);
  return (index - highlightedIndex) % interval === 0;
}
