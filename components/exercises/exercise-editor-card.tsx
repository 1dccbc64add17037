import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { findExercise } from '@/content/exercises';
import { getExerciseTitle } from '@/lib/i18n/record-texts';

import { ExerciseThumbnail } from './exercise-thumbnail';

interface ExerciseEditorCardProps {
  exerciseId: string;
  /** Omitted in a read-only form. */
  onRemove?: () => void;
  /** The fields for this exercise. */
  children: ReactNode;
}

export function ExerciseEditorCard({
  exerciseId,
  onRemove,
  children,
}: ExerciseEditorCardProps): ReactElement {
  const { t } = useTranslation();
  const exercise = findExercise(exerciseId);
  const title = getExerciseTitle(exerciseId, t);
  return (
    <Card>
      <View style={[layout.tightRow, styles.header]}>
        {exercise && <ExerciseThumbnail exercise={exercise} />}
        <AppText variant="cardTitle" style={layout.fill}>
          {title}
        </AppText>
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            label={t('exercise.remove', { title })}
            onPress={onRemove}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The icon button has its own padding, so it may overlap the card's and leave room for the title.
  header: { marginRight: -SPACING.md },
});
