import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/text-field';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CheckboxChips } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { GOAL_IDS } from '@/content/types';
import type { HorseForm } from '@/hooks/horses/use-horse-form';

export function HorseFields({ control }: Pick<HorseForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const goalOptions = GOAL_IDS.map((goal) => ({ value: goal, label: t(`goals.${goal}`) }));
  return (
    <>
      <Section title={t('horse.name')} note={t('common.required')}>
        <TextField control={control} name="name" label={t('horse.name')} autoCapitalize="words" />
      </Section>
      <Section title={t('horse.birthYear')} note={t('common.optional')}>
        <TextField
          control={control}
          name="birthYear"
          label={t('horse.birthYear')}
          inputMode="numeric"
        />
      </Section>
      <Section title={t('horse.goals')} note={t('common.optional')}>
        <Controller
          control={control}
          name="goals"
          render={({ field }) => (
            <CheckboxChips
              label={t('horse.goals')}
              options={goalOptions}
              values={field.value}
              onChange={field.onChange}
              disabled={field.disabled}
            />
          )}
        />
        <AppText variant="footnote" color="secondaryText">
          {t('horse.goalsHint')}
        </AppText>
      </Section>
      <Card>
        <Controller
          control={control}
          name="healthFlag"
          render={({ field }) => (
            <SwitchRow
              label={t('horse.healthFlag')}
              hint={t('horse.healthFlagHint')}
              value={field.value}
              onChange={field.onChange}
              disabled={field.disabled}
            />
          )}
        />
      </Card>
      <Section title={t('horse.limitations')} note={t('common.optional')}>
        <TextField control={control} name="limitations" label={t('horse.limitations')} multiline />
      </Section>
      <Section title={t('horse.vetNote')} note={t('common.optional')}>
        <TextField control={control} name="vetNote" label={t('horse.vetNote')} multiline />
      </Section>
    </>
  );
}
