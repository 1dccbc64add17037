import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseDrawing } from '@/components/exercises/exercise-drawing';
import { DisclaimerCard } from '@/components/settings/disclaimer-card';
import { BrandHeading } from '@/components/ui/brand-heading';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { getExercise } from '@/content/exercises';
import { useSetting } from '@/hooks/use-setting';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const [, setAcceptedAt] = useSetting('disclaimerAcceptedAt');
  return (
    <Screen
      title={t('disclaimer.title')}
      footer={<Button label={t('disclaimer.accept')} onPress={() => setAcceptedAt(Date.now())} />}
    >
      <ScrollContent>
        <BrandHeading title={t('disclaimer.welcome')} subtitle={t('disclaimer.tagline')} />
        <DisclaimerCard />
        <ExerciseDrawing exercise={getExercise('walk-warm-up')} height={200} />
      </ScrollContent>
    </Screen>
  );
}
