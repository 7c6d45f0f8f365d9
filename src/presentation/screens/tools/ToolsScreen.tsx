import { Activity, type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitView } from '../../components/common/SplitView';
import { TabScreen } from '../../components/common/TabScreen';
import { ToolList, type ToolName } from '../../components/tools/ToolList';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BlendsScreen } from '../blends/BlendsScreen';
import { BuyCheckScreen } from '../buyCheck/BuyCheckScreen';
import { SwatchChartScreen } from '../charts/SwatchChartScreen';
import { ColorMapScreen } from '../colorMap/ColorMapScreen';
import { ImportExportScreen } from '../importExport/ImportExportScreen';
import { ShoppingListScreen } from '../shopping/ShoppingListScreen';
import { TranslatorScreen } from '../translator/TranslatorScreen';

/** The tools that a tablet shows beside the list. The others need the whole window. */
const PANE_SCREENS: Partial<Record<ToolName, ComponentType>> = {
  Blends: BlendsScreen,
  BuyCheck: BuyCheckScreen,
  ColorMap: ColorMapScreen,
  ImportExport: ImportExportScreen,
  ShoppingList: ShoppingListScreen,
  SwatchChart: SwatchChartScreen,
  Translator: TranslatorScreen,
};

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const [selectedToolName, setSelectedToolName] = useState<ToolName>('ColorMap');
  const [openedToolNames, setOpenedToolNames] = useState(new Set<string>([selectedToolName]));

  function openTool(toolName: ToolName): void {
    if (isTablet && toolName in PANE_SCREENS) {
      setSelectedToolName(toolName);
      setOpenedToolNames(new Set(openedToolNames).add(toolName));
    } else {
      navigation.navigate(toolName);
    }
  }

  // A tool is hidden rather than unmounted, so that it keeps its typed text and choices.
  const panes = Object.entries(PANE_SCREENS)
    .filter(([toolName]) => openedToolNames.has(toolName))
    .map(([toolName, PaneScreen]) => (
      <Activity key={toolName} mode={toolName === selectedToolName ? 'visible' : 'hidden'}>
        <PaneScreen />
      </Activity>
    ));

  return (
    <SplitView detail={panes}>
      <TabScreen title={t('app.tabs.tools')}>
        <ToolList selectedToolName={isTablet ? selectedToolName : undefined} onSelect={openTool} />
      </TabScreen>
    </SplitView>
  );
}
