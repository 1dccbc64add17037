import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ExerciseDrawing } from '@/components/exercises/exercise-drawing';
import { ExerciseGuide } from '@/components/exercises/exercise-guide';
import { Banner } from '@/components/ui/banner';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { findExercise } from '@/content/exercises';
import type { RunnerAction } from '@/lib/runner/runner-machine';

import { GestureArea } from './gesture-area';
import { HandsFreeSwitch } from './hands-free-switch';

/** Share of the window height. At 640 high, the drawing and a banner fit above the panel. */
const DRAWING_HEIGHT_RATIO = 0.27;

interface StepContentProps {
  exerciseId: string;
  isExcluded: boolean;
  showsVetBanner: boolean;
  acceptsGestures: boolean;
  dispatch: (action: RunnerAction) => void;
}

/** The scrolling part of the runner. Its props do not change while reps are counted. */
export const StepContent = memo(function StepContent({
  exerciseId,
  isExcluded,
  showsVetBanner,
  acceptsGestures,
  dispatch,
}: StepContentProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const exercise = findExercise(exerciseId);
  return (
    <Animated.View entering={FadeIn.duration(200)} style={layout.fill}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <GestureArea isEnabled={acceptsGestures} dispatch={dispatch} style={styles.content}>
          {showsVetBanner && <Banner tone="warning" message={t('horse.vetBanner')} />}
          {exercise?.kickingRange && <Banner tone="warning" message={t('exercise.kickingRange')} />}
          {isExcluded && (
            <Banner
              tone="warning"
              title={t('exercise.excluded')}
              message={t('runner.excludedMessage')}
            />
          )}
          {exercise && (
            <ExerciseDrawing exercise={exercise} height={height * DRAWING_HEIGHT_RATIO} />
          )}
          <HandsFreeSwitch acceptsGestures={acceptsGestures} />
          {exercise && <ExerciseGuide exercise={exercise} />}
        </GestureArea>
      </ScrollView>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
