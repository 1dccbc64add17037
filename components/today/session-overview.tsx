import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcludedLabel } from '@/components/exercises/excluded-label';
import { ExerciseCard } from '@/components/exercises/exercise-card';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Section, TextSection } from '@/components/ui/section';
import type { Horse } from '@/db/records';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatDose, formatEquipment } from '@/lib/i18n/record-texts';
import {
  estimateMinutes,
  listEquipment,
  listLayoutKeys,
  omitExercises,
  resolveItems,
  type SessionOutline,
} from '@/lib/session/session-outline';

interface SessionOverviewProps {
  title: string;
  horse: Horse;
  outline: SessionOutline;
  /** Options, shown above the exercises. */
  children?: ReactNode;
}

/** A session's exercises and length, and what to prepare for it. */
export function SessionOverview({
  title,
  horse,
  outline,
  children,
}: SessionOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (outline.items.length === 0) {
    return (
      <Section title={title}>
        {children}
        <EmptyState
          icon="map-marker-question-outline"
          title={t('today.emptyTitle')}
          message={t('today.emptyMessage')}
        />
      </Section>
    );
  }

  const includedOutline = omitExercises(outline, horse.excludedExerciseIds);
  const layouts = listLayoutKeys(includedOutline).map((layoutKey) => t(layoutKey));
  return (
    <>
      <Section
        title={title}
        note={t('units.minutes', { minutes: estimateMinutes(includedOutline.items) })}
      >
        {children}
        {resolveItems(outline.items).map(({ item, exercise }, index) => {
          const isExcluded = horse.excludedExerciseIds.includes(exercise.id);
          const dose = formatDose(item, t);
          return (
            <ExerciseCard
              key={index}
              exercise={exercise}
              aria-label={`${t(exercise.titleKey)}, ${isExcluded ? t('exercise.excluded') : dose}`}
              onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
            >
              {isExcluded ? (
                <ExcludedLabel />
              ) : (
                <AppText variant="footnote" color="secondaryText">
                  {dose}
                </AppText>
              )}
            </ExerciseCard>
          );
        })}
      </Section>
      <TextSection
        title={t('equipment.label')}
        text={formatEquipment(listEquipment(includedOutline), t)}
      />
      {layouts.length > 0 && <TextSection title={t('today.layout')} text={layouts.join('\n')} />}
    </>
  );
}
