import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { findInksByCode } from '../../../domain/recipes/codeSpellings';
import { useCatalog } from '../../hooks/useCollection';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { MarkerPicker } from '../markers/MarkerPicker';
import { MatchList } from '../markers/MatchList';

interface UnknownCodeSheetProps {
  code: string;
  onSelect: (marker: Marker) => void;
  onClose: () => void;
}

/** Offers the markers of other brands that have `code`, and a search of the whole catalog. */
export function UnknownCodeSheet({ code, onSelect, onClose }: UnknownCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const inks = findInksByCode(catalog, code);
  const [isSearching, setIsSearching] = useState(inks.length === 0);
  const title = t('translator.unknown.question', { code });

  if (isSearching) {
    return (
      <MarkerPicker title={title} markers={catalog.inks} onSelect={onSelect} onClose={onClose} />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent paddingBottom="none">
        <MatchList
          matches={inks.map(marker => ({ marker }))}
          onPress={marker => {
            onClose();
            onSelect(marker);
          }}
        />
      </ScrollContent>
      <Footer>
        <Button
          flex={1}
          variant="secondary"
          icon={Search}
          label={t('translator.unknown.search')}
          onPress={() => setIsSearching(true)}
        />
      </Footer>
    </Sheet>
  );
}
