import { useState } from 'react';
import { LINE_KINDS, type LineItem } from '../../../../domain/billing/pricing';
import { LineItemSheet } from './LineItemSheet';
import { LineItemsSection } from './LineItemsSection';

interface LineItemsEditorProps {
  lines: LineItem[];
  onChange(lines: LineItem[]): void;
}

/** The labour and parts sections, with the sheet that adds or edits a line. */
export function LineItemsEditor({ lines, onChange }: LineItemsEditorProps) {
  const [editedLine, setEditedLine] = useState<{ kind: LineItem['kind']; line?: LineItem } | null>(
    null,
  );

  function setLines(nextLines: LineItem[]) {
    onChange(nextLines);
    setEditedLine(null);
  }

  function saveLine(savedLine: LineItem) {
    const isNew = !lines.some(line => line.id === savedLine.id);
    setLines(
      isNew
        ? [...lines, savedLine]
        : lines.map(line => (line.id === savedLine.id ? savedLine : line)),
    );
  }

  return (
    <>
      {LINE_KINDS.map(kind => (
        <LineItemsSection
          key={kind}
          kind={kind}
          lines={lines.filter(line => line.kind === kind)}
          onAdd={() => setEditedLine({ kind })}
          onEdit={line => setEditedLine({ kind, line })}
          onChange={saveLine}
        />
      ))}
      {editedLine && (
        <LineItemSheet
          {...editedLine}
          onSave={saveLine}
          onRemove={removedLine => setLines(lines.filter(line => line.id !== removedLine.id))}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
