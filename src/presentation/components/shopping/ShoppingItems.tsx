import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import type { Refill } from '../../../domain/shopping/refills';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Footer } from '../common/Footer';
import { GroupedList } from '../common/GroupedList';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { RefillRow } from './RefillRow';
import { UnownedMarkerPicker } from './UnownedMarkerPicker';
import { useShoppingActions } from './useShoppingActions';
import type { ShoppingList } from './useShoppingList';
import { WishlistRow } from './WishlistRow';

interface ShoppingItemsProps {
  shoppingList: ShoppingList;
  onShowSuggestions: () => void;
}

/** The wishlist and the refills. */
export function ShoppingItems({
  shoppingList: { wishlistMarkers, refills, itemCount },
  onShowSuggestions,
}: ShoppingItemsProps): ReactElement {
  const { t } = useTranslation();
  const { toggleWishlistItem } = useShoppingActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {itemCount > 0 ? (
        <GroupedList<Marker | Refill>
          header={
            <Text variant="caption" marginTop="xs">
              {t('shopping.tickHint')}
            </Text>
          }
          sections={[
            { title: t('shopping.wishlist.title'), items: wishlistMarkers },
            { title: t('shopping.refills.title'), items: refills },
          ]}
          renderRow={item =>
            'inkLevel' in item ? <RefillRow {...item} /> : <WishlistRow marker={item} />
          }
        />
      ) : (
        <ScrollContent>
          <EmptyState title={t('shopping.empty.title')} message={t('shopping.empty.message')}>
            <Button label={t('shopping.empty.action')} onPress={onShowSuggestions} />
          </EmptyState>
        </ScrollContent>
      )}
      <Footer>
        <Button
          flex={1}
          variant="secondary"
          icon={Plus}
          label={t('shopping.wishlist.add')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Footer>
      {isPickerOpen && (
        <UnownedMarkerPicker
          title={t('shopping.wishlist.add')}
          selectedMarkers={wishlistMarkers}
          onSelect={toggleWishlistItem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
