import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { DRAWINGS } from '@/assets/drawings/drawings';
import { RADII } from '@/constants/theme';
import type { Exercise } from '@/content/types';
import { createStylesHook } from '@/hooks/use-theme';

interface ExerciseDrawingProps {
  exercise: Exercise;
  height: number;
}

export const ExerciseDrawing = memo(function ExerciseDrawing({
  exercise,
  height,
}: ExerciseDrawingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t(exercise.titleKey)} style={styles.backdrop}>
      <SvgXml xml={DRAWINGS[exercise.drawingAsset]} width="100%" height={height} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  backdrop: { borderRadius: RADII.card, backgroundColor: colors.backdrop },
}));
