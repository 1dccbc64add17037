import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExclusionSwitch } from '@/components/exercises/exclusion-switch';
import { ExerciseDrawing } from '@/components/exercises/exercise-drawing';
import { ExerciseGuide } from '@/components/exercises/exercise-guide';
import { GoalTags } from '@/components/exercises/goal-tags';
import { Paywall } from '@/components/purchase/paywall';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextSection } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { layout } from '@/constants/layout';
import { getExercise } from '@/content/exercises';
import { useActiveHorse, useIsAllowed } from '@/hooks/use-ownership';
import { formatDose, formatEquipment } from '@/lib/i18n/record-texts';
import type { RouteProps } from '@/lib/navigation/routes';
import { toDefaultItem } from '@/lib/session/session-outline';

export function ExerciseDetailScreen({
  route,
  navigation,
}: RouteProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseId } = route.params;
  const horse = useActiveHorse();
  const canPlan = useIsAllowed({ feature: 'plan' });
  const isUnlocked = useIsAllowed({ exerciseIds: [exerciseId] });
  if (!isUnlocked) return <Paywall />;

  const exercise = getExercise(exerciseId);
  const dose = formatDose(toDefaultItem(exercise), t);
  const planButton = (
    <Button
      label={t('plan.addExercise')}
      icon="calendar-plus"
      onPress={() => navigation.navigate('AddToPlan', { horseId: horse.id, exerciseId })}
    />
  );

  return (
    <StackScreen title={t(exercise.titleKey)} footer={canPlan && planButton}>
      <ScrollContent>
        <ExerciseDrawing exercise={exercise} height={240} />
        <View style={layout.stack}>
          <AppText>{t(exercise.purposeKey)}</AppText>
          <GoalTags goals={exercise.goals} />
        </View>
        <TextSection
          title={t('exercise.dose')}
          text={exercise.sided ? t('exercise.sidedDose', { dose }) : dose}
        />
        {exercise.kickingRange && <Banner tone="warning" message={t('exercise.kickingRange')} />}
        <ExerciseGuide exercise={exercise} />
        <TextSection
          title={t('places.label')}
          text={exercise.setting.map((setting) => t(`places.${setting}`)).join(' · ')}
        />
        <TextSection title={t('equipment.label')} text={formatEquipment(exercise.equipment, t)} />
        <ExclusionSwitch horse={horse} exerciseId={exerciseId} />
      </ScrollContent>
    </StackScreen>
  );
}
