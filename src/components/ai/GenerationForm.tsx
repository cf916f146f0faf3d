import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import type { Generation } from '@/hooks/ai/useGeneration';
import { useIsModelAvailable } from '@/hooks/ai/useIsModelAvailable';
import { useTranslator } from '@/hooks/useTranslator';

import { GenerationProgress } from './GenerationProgress';
import { ModelUnavailableCard } from './ModelUnavailableCard';
import { PrivacyNote } from './PrivacyNote';

type Props = {
  tool: 'cards' | 'quiz';
  generation: Omit<Generation<unknown>, 'startGeneration'>;
  /** Keeps the fields on screen when the model becomes unavailable, so that typed notes can still be copied. */
  hasNotes: boolean;
  onSubmit: () => void;
  /** The fields. */
  children: ReactNode;
};

/** The first step of a generator: its form, its progress and its failure. */
export function GenerationForm({ tool, generation, hasNotes, onSubmit, children }: Props): ReactElement {
  const { t } = useTranslator();
  const isModelAvailable = useIsModelAvailable();

  if (generation.isRunning) {
    return (
      <>
        <DetailHeader title={t(`ai.${tool}.title`)} />
        <ScreenScroll>
          <GenerationProgress title={t(`ai.${tool}.generating`)} progress={generation.progress} />
        </ScreenScroll>
        <ScreenFooter>
          <DoubleTapGuard>
            <Button label={t('common.cancel')} variant="surface" onPress={generation.cancelGeneration} />
          </DoubleTapGuard>
        </ScreenFooter>
      </>
    );
  }

  return (
    <>
      <DetailHeader title={t(`ai.${tool}.title`)} />
      <ScreenScroll>
        {generation.hasFailed && <Banner icon="alert-circle" color="danger" message={t('ai.failed')} />}
        {!isModelAvailable && <ModelUnavailableCard />}
        {(isModelAvailable || hasNotes) && <Card>{children}</Card>}
        <PrivacyNote />
      </ScreenScroll>
      {isModelAvailable && (
        <ScreenFooter>
          <Button label={t(`ai.${tool}.generate`)} icon="sparkles" onPress={onSubmit} />
        </ScreenFooter>
      )}
    </>
  );
}
