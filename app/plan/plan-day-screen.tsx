import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { memo, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/form-screen';
import { PlanItemsField } from '@/components/plan/plan-items-field';
import { SessionTimeField } from '@/components/plan/session-time-field';
import { RadioChips } from '@/components/ui/chip-group';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { RecordLoader } from '@/components/ui/record-loader';
import { Section, TextSection } from '@/components/ui/section';
import { findProgramSession, WINTER_PROGRAM } from '@/content/winter-program';
import { PLAN_DAY_TYPES } from '@/db/column-types';
import type { Horse, PlanDay } from '@/db/records';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCalendarQuery } from '@/hooks/use-database-queries';
import { useDateFormatter } from '@/hooks/use-language';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useHorse } from '@/hooks/use-ownership';
import { useSetting } from '@/hooks/use-setting';
import { useWrite } from '@/hooks/use-write';
import type { LocalDate } from '@/lib/dates/local-date';
import type { RouteProps } from '@/lib/navigation/routes';
import {
  planDayFormSchema,
  toPlanDayFormValues,
  type PlanDayFormResult,
  type PlanDayFormValues,
} from '@/lib/plan/plan-form';
import { savePlanDays } from '@/lib/plan/plan-writes';
import { buildDefaultSession } from '@/lib/session/default-session';

const TYPE_CHOICES = [...PLAN_DAY_TYPES, 'empty'] as const;

interface PlanDayEditorProps {
  title: string;
  horse: Horse;
  date: LocalDate;
  day: PlanDay | null;
}

const PlanDayEditor = memo(function PlanDayEditor({
  title,
  horse,
  date,
  day,
}: PlanDayEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [trainingSetting] = useSetting('trainingSetting');
  const [defaultValues] = useState(() =>
    toPlanDayFormValues(day, buildDefaultSession(horse, date, trainingSetting).items),
  );
  const form = useForm<PlanDayFormValues, unknown, PlanDayFormResult>({
    defaultValues,
    resolver: standardSchemaResolver(planDayFormSchema),
  });
  const { field: type } = useController({ control: form.control, name: 'type' });
  const { field: time } = useController({ control: form.control, name: 'time' });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const runWrite = useWrite();
  const programSession = findProgramSession(day?.programSessionId ?? null);

  async function submitDay({ content }: PlanDayFormResult): Promise<void> {
    const days = content ? [{ ...content, date }] : [];
    if (!(await runWrite((database) => savePlanDays(database, horse.id, days, [date])))) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen title={title} caption={horse.name} form={form} onSubmit={submitDay}>
      <Section title={t('plan.dayType')}>
        <RadioChips
          label={t('plan.dayType')}
          options={TYPE_CHOICES.map((value) => ({ value, label: t(`plan.types.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Section>
      {type.value === 'session' && (
        <>
          {programSession && (
            <TextSection title={t(WINTER_PROGRAM.titleKey)} text={t(programSession.titleKey)} />
          )}
          <SessionTimeField value={time.value} onChange={time.onChange} />
          <PlanItemsField control={form.control} excludedExerciseIds={horse.excludedExerciseIds} />
        </>
      )}
    </FormScreen>
  );
});

export function PlanDayScreen({ route }: RouteProps<'PlanDay'>): ReactElement {
  const { horseId, date } = route.params;
  const horse = useHorse(horseId);
  const query = useCalendarQuery(horseId, { start: date, end: date });
  const formatDate = useDateFormatter();
  const title = formatDate(date, 'weekdayDayMonth');
  if (!horse) return <NotFoundScreen title={title} />;
  return (
    <RecordLoader title={title} query={query}>
      {({ planDays }) => (
        <PlanDayEditor title={title} horse={horse} date={date} day={planDays.at(0) ?? null} />
      )}
    </RecordLoader>
  );
}
