import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import type { TouchableProps } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import type { Exercise } from '@/content/types';

import { ExerciseThumbnail } from './exercise-thumbnail';

interface ExerciseCardProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-label' | 'aria-checked'
> {
  exercise: Exercise;
  trailingIcon?: IconName;
  /** Shown under the title. */
  children: ReactNode;
}

export function ExerciseCard({
  exercise,
  trailingIcon = 'chevron-right',
  children,
  ...props
}: ExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const isChecked = props['aria-checked'] === true;
  return (
    <PressableCard {...props} highlighted={isChecked} style={layout.row}>
      <ExerciseThumbnail exercise={exercise} />
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="cardTitle">{t(exercise.titleKey)}</AppText>
        {children}
      </View>
      <Icon name={trailingIcon} color={isChecked ? 'accent' : 'secondaryText'} />
    </PressableCard>
  );
}
