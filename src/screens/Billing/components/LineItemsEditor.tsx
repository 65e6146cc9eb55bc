import { useState } from 'react';
import { LINE_KINDS, type LineItem } from '../../../../domain/billing/pricing';
import type { InspectionItem } from '../../../../domain/inspections/inspection';
import { createId } from '../../../utils/createId';
import { FailedItemBanners } from './FailedItemBanners';
import { LineItemSheet, type DraftLineItem } from './LineItemSheet';
import { LineItemsSection } from './LineItemsSection';

interface LineItemsEditorProps {
  lines: LineItem[];
  /** Failed inspection items, each offered as a line. */
  failedItems?: InspectionItem[];
  onChange(lines: LineItem[]): void;
}

/** The labour and parts sections, with the sheet that adds or edits a line. */
export function LineItemsEditor({ lines, failedItems = [], onChange }: LineItemsEditorProps) {
  const [editedLine, setEditedLine] = useState<DraftLineItem | null>(null);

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
      <FailedItemBanners items={failedItems} onAdd={setEditedLine} />
      {LINE_KINDS.map(kind => (
        <LineItemsSection
          key={kind}
          kind={kind}
          lines={lines.filter(line => line.kind === kind)}
          onAdd={() => setEditedLine({ id: createId(), kind })}
          onEdit={setEditedLine}
          onChange={saveLine}
        />
      ))}
      {editedLine && (
        <LineItemSheet
          line={editedLine}
          onSave={saveLine}
          onRemove={() => setLines(lines.filter(line => line.id !== editedLine.id))}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
