import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listBrandsByOwnedCount } from '../../../domain/shopping/ownedBrands';
import { Box } from '../../components/common/Box';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StackScreen } from '../../components/common/StackScreen';
import { BuyNext } from '../../components/shopping/BuyNext';
import { SetBrowser } from '../../components/shopping/SetBrowser';
import { ShoppingItems } from '../../components/shopping/ShoppingItems';
import { formatShoppingList } from '../../components/shopping/shoppingText';
import { useShoppingList } from '../../components/shopping/useShoppingList';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useShareText } from '../../hooks/useShareText';

const VIEWS = ['items', 'buyNext', 'sets'] as const;

export function ShoppingListScreen(): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const shoppingList = useShoppingList();
  const brands = listBrandsByOwnedCount(useCatalog(), useCollection());
  const [view, setView] = useState<(typeof VIEWS)[number]>('items');
  const [brandId, setBrandId] = useState<string>();
  const brand = brands.find(({ id }) => id === brandId) ?? brands[0];
  const brandChoice = { brand, brands, onSelectBrand: setBrandId };

  const shareButton = view === 'items' && shoppingList.itemCount > 0 && (
    <IconButton
      icon={Share}
      label={t('common.share')}
      onPress={() => shareText(formatShoppingList(t, shoppingList))}
    />
  );

  return (
    <StackScreen title={t('shopping.title')} actions={shareButton}>
      <Box paddingHorizontal="l" paddingBottom="s">
        <SegmentedControl
          label={t('shopping.title')}
          values={VIEWS}
          selectedValue={view}
          getLabel={value => t(`shopping.views.${value}`)}
          onSelect={setView}
        />
      </Box>
      {view === 'items' && (
        <ShoppingItems shoppingList={shoppingList} onShowSuggestions={() => setView('buyNext')} />
      )}
      {view === 'buyNext' && <BuyNext {...brandChoice} />}
      {view === 'sets' && <SetBrowser {...brandChoice} />}
    </StackScreen>
  );
}
