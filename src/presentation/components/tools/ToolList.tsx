import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Blend from 'lucide-react-native/icons/blend';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorMapPreview } from '../colorMap/ColorMapPreview';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

/** Each tool is named after its route. */
export type ToolName =
  | 'ColorMap'
  | 'Translator'
  | 'Blends'
  | 'Recipes'
  | 'BuyCheck'
  | 'ShoppingList'
  | 'SwatchChart'
  | 'ChartReader'
  | 'CustomMarkerEditor'
  | 'ImportExport';

interface Tool {
  name: ToolName;
  icon?: LucideIcon;
}

interface ToolListProps {
  selectedToolName?: ToolName;
  onSelect: (toolName: ToolName) => void;
}

const TOOL_GROUPS: { groupName: 'draw' | 'shop' | 'collection'; tools: Tool[] }[] = [
  {
    groupName: 'draw',
    tools: [
      { name: 'Translator', icon: ArrowLeftRight },
      { name: 'Blends', icon: Blend },
      { name: 'Recipes', icon: NotebookPen },
    ],
  },
  {
    groupName: 'shop',
    tools: [
      { name: 'BuyCheck', icon: ShoppingBag },
      { name: 'ShoppingList', icon: ListChecks },
    ],
  },
  {
    groupName: 'collection',
    tools: [
      { name: 'SwatchChart', icon: Printer },
      { name: 'ChartReader', icon: ScanLine },
      { name: 'CustomMarkerEditor', icon: Highlighter },
      { name: 'ImportExport', icon: ArrowDownUp },
    ],
  },
];

export function ToolList({ selectedToolName, onSelect }: ToolListProps): ReactElement {
  const { t } = useTranslation();

  function renderTool({ name, icon }: Tool): ReactElement {
    return (
      <ListRow
        key={name}
        icon={icon}
        title={t(`tools.items.${name}.title`)}
        subtitle={t(`tools.items.${name}.hint`)}
        isSelected={name === selectedToolName}
        onPress={() => onSelect(name)}
      />
    );
  }

  return (
    <ScrollContent>
      <Card>
        <Touchable aria-hidden onPress={() => onSelect('ColorMap')} padding="m" paddingBottom="s">
          <ColorMapPreview />
        </Touchable>
        {renderTool({ name: 'ColorMap' })}
      </Card>
      {TOOL_GROUPS.map(({ groupName, tools }) => (
        <Section key={groupName} title={t(`tools.groups.${groupName}`)}>
          <RowGroup>{tools.map(renderTool)}</RowGroup>
        </Section>
      ))}
    </ScrollContent>
  );
}
