import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { RadioChips } from '@/components/ui/chip-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { TRAINING_SETTINGS } from '@/content/types';
import type { Horse } from '@/db/records';
import { useSetting } from '@/hooks/use-setting';
import { useWrite } from '@/hooks/use-write';
import { updateHorse } from '@/lib/horses/horse-writes';

interface DefaultSessionOptionsProps {
  horse: Horse;
  isWarmUpOptional: boolean;
}

export function DefaultSessionOptions({
  horse,
  isWarmUpOptional,
}: DefaultSessionOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [trainingSetting, setTrainingSetting] = useSetting('trainingSetting');
  const runWrite = useWrite();
  const options = [null, ...TRAINING_SETTINGS].map((value) => ({
    value,
    label: t(`places.${value ?? 'anywhere'}`),
  }));

  return (
    <>
      <RadioChips
        label={t('places.label')}
        options={options}
        value={trainingSetting}
        onChange={setTrainingSetting}
      />
      {isWarmUpOptional && (
        <Card>
          <SwitchRow
            label={t('today.warmUpFirst')}
            hint={t('today.warmUpAdvice')}
            value={horse.warmUpFirst}
            onChange={(warmUpFirst) =>
              runWrite((database) => updateHorse(database, horse.id, { warmUpFirst }))
            }
          />
        </Card>
      )}
    </>
  );
}
