import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { QuestionCard } from './QuestionCard';
import { UnknownCodeSheet } from './UnknownCodeSheet';

interface UnknownCodesCardProps {
  codes: readonly string[];
  onSettle: (code: string, marker: Marker) => void;
}

const PAGE_SIZE = 20;

export function UnknownCodesCard({ codes, onSettle }: UnknownCodesCardProps): ReactElement {
  const { t } = useTranslation();
  const [selectedCode, setSelectedCode] = useState<string>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <QuestionCard
      title={t('translator.unknown.title', { count: codes.length })}
      message={t('translator.unknown.message')}
    >
      {codes.slice(0, visibleCount).map(code => (
        <Chip key={code} kind="menu" label={code} onPress={() => setSelectedCode(code)} />
      ))}
      {codes.length > visibleCount && (
        <Button
          variant="text"
          isCompact
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selectedCode !== undefined && (
        <UnknownCodeSheet
          code={selectedCode}
          onSelect={marker => onSettle(selectedCode, marker)}
          onClose={() => setSelectedCode(undefined)}
        />
      )}
    </QuestionCard>
  );
}
