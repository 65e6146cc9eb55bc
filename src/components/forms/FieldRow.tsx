import { Children, createContext, useMemo, useState, type ReactNode } from 'react';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

/** The height of the row's tallest label, which each FieldFrame reports and then reserves. */
export const LabelHeightContext = createContext<{
  height: number;
  reportHeight(height: number): void;
} | null>(null);

/** Fields side by side, at equal widths. Their controls stay level when one label wraps. */
export function FieldRow({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  const labelHeight = useMemo(
    () => ({
      height,
      reportHeight: (reported: number) => setHeight(current => Math.max(current, reported)),
    }),
    [height],
  );

  return (
    <LabelHeightContext value={labelHeight}>
      <Row align="flex-start">
        {Children.map(children, field => field && <Column flex={1}>{field}</Column>)}
      </Row>
    </LabelHeightContext>
  );
}
