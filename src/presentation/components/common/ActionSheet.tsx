import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu of actions. It closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <RowGroup>
          {actions.map(({ label, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              {...rowProps}
              title={label}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}
