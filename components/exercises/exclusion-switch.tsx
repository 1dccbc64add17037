import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Horse } from '@/db/records';
import { useIsAllowed } from '@/hooks/use-ownership';
import { useWrite } from '@/hooks/use-write';
import { toggleItem } from '@/lib/collections/toggle-item';
import { updateHorse } from '@/lib/horses/horse-writes';

/** Marks an exercise as "not for this horse". */
export function ExclusionSwitch({
  horse,
  exerciseId,
}: {
  horse: Horse;
  exerciseId: string;
}): ReactElement {
  const { t } = useTranslation();
  const isEditable = useIsAllowed({ horseId: horse.id });
  const runWrite = useWrite();

  function toggleExclusion(): Promise<boolean> {
    const excludedExerciseIds = toggleItem(horse.excludedExerciseIds, exerciseId);
    return runWrite((database) => updateHorse(database, horse.id, { excludedExerciseIds }));
  }

  return (
    <Card>
      <SwitchRow
        label={t('exercise.excluded')}
        hint={t('exercise.excludedHint', { name: horse.name })}
        value={horse.excludedExerciseIds.includes(exerciseId)}
        disabled={!isEditable}
        onChange={toggleExclusion}
      />
    </Card>
  );
}
