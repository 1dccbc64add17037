import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/form-screen';
import { HorseFields } from '@/components/horses/horse-fields';
import { ActionRow } from '@/components/ui/action-row';
import { useHorseForm } from '@/hooks/horses/use-horse-form';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useWrite } from '@/hooks/use-write';
import type { HorseProfile } from '@/lib/horses/horse-form';
import { createHorse } from '@/lib/horses/horse-writes';
import type { RouteProps } from '@/lib/navigation/routes';

export function NewHorseScreen({
  route,
  navigation,
}: RouteProps<'FirstHorse' | 'NewHorse'>): ReactElement {
  const { t } = useTranslation();
  const form = useHorseForm();
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const runWrite = useWrite();
  const isFirstHorse = route.name === 'FirstHorse';

  async function submitHorse(profile: HorseProfile): Promise<void> {
    if (!(await runWrite((database) => createHorse(database, profile)))) return;
    disableGuard();
    // After the first horse, the navigator itself replaces onboarding with the tabs.
    if (!isFirstHorse) navigation.popTo('Tabs', { screen: 'Today' });
  }

  return (
    <FormScreen
      title={isFirstHorse ? t('horse.firstTitle') : t('horse.add')}
      form={form}
      onSubmit={submitHorse}
    >
      {isFirstHorse && (
        <ActionRow
          icon="backup-restore"
          label={t('restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
      )}
      <HorseFields control={form.control} />
    </FormScreen>
  );
}
