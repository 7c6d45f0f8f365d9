import { type ReactElement, useState } from 'react';
import { clamp } from '../../../domain/common/clamp';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { DraggableRow } from './DraggableRow';

interface ReorderableColumnProps {
  /** Rows of about equal height, each with a key. */
  children: ReactElement[];
  onMove: (sourceIndex: number, targetIndex: number) => void;
}

interface Drag {
  sourceIndex: number;
  targetIndex: number;
}

/** Returns by how many rows the row at `rowIndex` moves to make room for the dragged one. */
function getRowShift(rowIndex: number, { sourceIndex, targetIndex }: Drag): number {
  if (rowIndex > sourceIndex && rowIndex <= targetIndex) {
    return -1;
  }
  return rowIndex < sourceIndex && rowIndex >= targetIndex ? 1 : 0;
}

/** Rows that share the available height and can be dragged into another order after a long press. */
export function ReorderableColumn({
  children: rows,
  onMove,
}: ReorderableColumnProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const [drag, setDrag] = useState<Drag>();
  const rowHeight = size ? size.height / rows.length : MIN_TARGET_SIZE;

  function getTargetIndex(sourceIndex: number, distance: number): number {
    return clamp(sourceIndex + Math.round(distance / rowHeight), 0, rows.length - 1);
  }

  function updateDrag(sourceIndex: number, distance: number): void {
    const targetIndex = getTargetIndex(sourceIndex, distance);
    if (targetIndex !== drag?.targetIndex) {
      setDrag({ sourceIndex, targetIndex });
    }
  }

  function finishDrag(sourceIndex: number, distance: number): void {
    const targetIndex = getTargetIndex(sourceIndex, distance);
    setDrag(undefined);
    if (targetIndex !== sourceIndex) {
      onMove(sourceIndex, targetIndex);
    }
  }

  return (
    <Box flexGrow={1} onLayout={handleLayout}>
      {rows.map((row, rowIndex) => (
        <DraggableRow
          key={row.key}
          testId={`draggable-row-${rowIndex}`}
          restingOffset={drag ? getRowShift(rowIndex, drag) * rowHeight : 0}
          onDrag={distance => updateDrag(rowIndex, distance)}
          onDrop={distance => finishDrag(rowIndex, distance)}
        >
          {row}
        </DraggableRow>
      ))}
    </Box>
  );
}
