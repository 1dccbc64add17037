import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/form-screen';
import { HorseFields } from '@/components/horses/horse-fields';
import { ReadOnlyBanner } from '@/components/horses/read-only-banner';
import { Button } from '@/components/ui/button';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import type { Horse } from '@/db/records';
import { useDeleteHorse } from '@/hooks/horses/use-delete-horse';
import { useHorseForm } from '@/hooks/horses/use-horse-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useHorse } from '@/hooks/use-ownership';
import { useWrite } from '@/hooks/use-write';
import type { HorseProfile } from '@/lib/horses/horse-form';
import { updateHorse } from '@/lib/horses/horse-writes';
import type { RouteProps } from '@/lib/navigation/routes';

function HorseEditor({ horse }: { horse: Horse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useHorseForm(horse);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const runWrite = useWrite();

  function returnToToday(): void {
    disableGuard();
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  async function submitProfile(profile: HorseProfile): Promise<void> {
    if (await runWrite((database) => updateHorse(database, horse.id, profile))) returnToToday();
  }

  const confirmAndDelete = useDeleteHorse(horse, returnToToday);

  return (
    <FormScreen title={t('horse.profile')} form={form} onSubmit={submitProfile}>
      <ReadOnlyBanner horseId={horse.id} />
      <HorseFields control={form.control} />
      <Button
        label={t('horse.delete')}
        icon="trash-can-outline"
        variant="danger"
        onPress={confirmAndDelete}
      />
    </FormScreen>
  );
}

export function HorseProfileScreen({ route }: RouteProps<'HorseProfile'>): ReactElement {
  const { t } = useTranslation();
  // Held in state, so that the form stays visible while the screen closes after a deletion.
  const [horse] = useState(useHorse(route.params.horseId));
  return horse ? <HorseEditor horse={horse} /> : <NotFoundScreen title={t('horse.profile')} />;
}
