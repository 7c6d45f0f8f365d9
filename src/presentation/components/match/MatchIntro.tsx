import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import examplePhoto from '../../../data/content/examplePhoto.json';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { ColorStrip } from '../markers/ColorStrip';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';

interface MatchIntroProps {
  onPickPhoto: (source: PhotoSource) => void;
  onOpenExample: () => void;
}

const EXAMPLE_COLORS = ['#454A8A', '#C2607F', '#F08A5D', '#F9CF8B', '#28527A'].map(hex => ({
  hex,
}));

export function MatchIntro({ onPickPhoto, onOpenExample }: MatchIntroProps): ReactElement {
  const { t } = useTranslation();
  const illustration = (
    <Box width={200} borderRadius="card" overflow="hidden">
      <Image source={examplePhoto} style={styles.examplePhoto} />
      <ColorStrip colors={EXAMPLE_COLORS} height={32} marginTop="xxs" borderRadius="none" />
    </Box>
  );
  return (
    <ScrollContent>
      <EmptyState
        title={t('match.intro.title')}
        message={t('match.intro.message')}
        illustration={illustration}
      >
        <PhotoSourceButtons onSelect={onPickPhoto} />
        <Button variant="text" label={t('match.tryExample')} onPress={onOpenExample} />
      </EmptyState>
      <PrivacyNote message={t('match.intro.privacy')} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ examplePhoto: { width: '100%', height: 160 } });
