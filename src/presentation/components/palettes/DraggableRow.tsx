import { type ReactElement, type ReactNode, useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../store/contexts';
import { Box } from '../common/Box';

interface DraggableRowProps {
  testId: string;
  /** The vertical offset, in points, while this row is not the dragged one. */
  restingOffset: number;
  onDrag: (distance: number) => void;
  /** `distance` is 0 when the system cancels the drag. */
  onDrop: (distance: number) => void;
  children: ReactNode;
}

/** A shorter touch scrolls the page or presses the row. */
const DRAG_DELAY_MS = 300;

export function DraggableRow({
  testId,
  restingOffset,
  onDrag,
  onDrop,
  children,
}: DraggableRowProps): ReactElement {
  const { haptics } = useServices();
  // React state, unlike a shared value, resets in the same commit that reorders the rows.
  const [dragOffset, setDragOffset] = useState<number>();

  const dragGesture = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      haptics.triggerImpact();
      setDragOffset(0);
    })
    .onUpdate(({ translationY }) => {
      setDragOffset(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isCompleted) => {
      setDragOffset(undefined);
      onDrop(isCompleted ? translationY : 0);
    });

  const isDragged = dragOffset !== undefined;
  const transform = [{ translateY: dragOffset ?? restingOffset }, { scale: isDragged ? 0.96 : 1 }];
  return (
    <GestureDetector gesture={dragGesture}>
      <Box
        collapsable={false}
        flexGrow={1}
        zIndex={isDragged ? 1 : 0}
        borderRadius={isDragged ? 'swatch' : 'none'}
        overflow="hidden"
        style={{ transform }}
      >
        {children}
      </Box>
    </GestureDetector>
  );
}
