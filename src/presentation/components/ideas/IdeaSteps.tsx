import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Idea } from '../../../domain/entities/idea';
import { getIdeaText } from '../../../infrastructure/i18n/ideaText';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface IdeaStepsProps {
  idea: Idea;
}

export function IdeaSteps({ idea }: IdeaStepsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('ideas.steps')}>
      {idea.extraTool && <Notice message={t(`ideas.extraTools.${idea.extraTool}`)} />}
      <RowGroup>
        {getIdeaText(t, idea).steps.map((step, stepIndex) => (
          <Box key={step} accessible flexDirection="row" padding="m" gap="m">
            <Box
              width={26}
              height={26}
              alignItems="center"
              justifyContent="center"
              borderRadius="round"
              backgroundColor="surfaceRaised"
            >
              <Text variant="labelStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {stepIndex + 1}
              </Text>
            </Box>
            <Text flex={1} paddingTop="xxs">
              {step}
            </Text>
          </Box>
        ))}
      </RowGroup>
    </Section>
  );
}
