import { Children, type ReactNode } from 'react';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

/** Fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row align="flex-start">
      {Children.map(children, field => field && <Column flex={1}>{field}</Column>)}
    </Row>
  );
}
