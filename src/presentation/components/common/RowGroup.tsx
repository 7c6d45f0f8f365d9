import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Box } from './Box';
import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, rowIndex) => (
        <Box key={row.key} borderTopWidth={rowIndex > 0 ? 1 : 0} borderColor="divider">
          {row}
        </Box>
      ))}
    </Card>
  );
}
