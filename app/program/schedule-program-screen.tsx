import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/form/field-error';
import { FormScreen } from '@/components/form/form-screen';
import { SessionTimeField } from '@/components/plan/session-time-field';
import { WeekStepper } from '@/components/form/week-stepper';
import { Banner } from '@/components/ui/banner';
import { CheckboxChips } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { WINTER_PROGRAM } from '@/content/winter-program';
import { useScheduleProgram } from '@/hooks/plan/use-schedule-program';
import { useDateFormatter } from '@/hooks/use-language';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useToday } from '@/hooks/use-today';
import { listWeekDates } from '@/lib/dates/local-date';
import type { RouteProps } from '@/lib/navigation/routes';
import {
  getDefaultSchedule,
  programScheduleSchema,
  type ProgramSchedule,
} from '@/lib/program/program-form';
import { getScheduleRange, scheduleProgram } from '@/lib/program/program-rules';

export function ScheduleProgramScreen({
  route,
  navigation,
}: RouteProps<'ScheduleProgram'>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const form = useForm<ProgramSchedule>({
    defaultValues: getDefaultSchedule(today),
    resolver: standardSchemaResolver(programScheduleSchema),
  });
  const { control } = form;
  const { field: firstWeekStart } = useController({ control, name: 'firstWeekStart' });
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdayIndexes' });
  const { field: time } = useController({ control, name: 'time' });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const saveSchedule = useScheduleProgram(route.params.horseId, () => {
    disableGuard();
    navigation.popTo('Tabs', { screen: 'Plan', params: { weekStart: firstWeekStart.value } });
  });

  const validSchedule = programScheduleSchema.safeParse(useWatch({ control })).data;
  const range = validSchedule && getScheduleRange(scheduleProgram(validSchedule));
  const weekdayOptions = listWeekDates(firstWeekStart.value).map((date, index) => ({
    value: index,
    label: formatDate(date, 'weekday'),
  }));

  return (
    <FormScreen
      title={t('program.schedule')}
      caption={t(WINTER_PROGRAM.titleKey)}
      form={form}
      submitLabel={t('program.scheduleAction')}
      onSubmit={saveSchedule}
    >
      <Section title={t('program.weekdays')}>
        <CheckboxChips
          label={t('program.weekdays')}
          options={weekdayOptions}
          values={weekdays.value}
          onChange={weekdays.onChange}
        />
        <FieldError messageKey={fieldState.error?.message} />
      </Section>
      <Section title={t('program.firstWeek')}>
        <WeekStepper weekStart={firstWeekStart.value} onChange={firstWeekStart.onChange} />
      </Section>
      <SessionTimeField value={time.value} onChange={time.onChange} />
      {range && (
        <Banner
          tone="accent"
          message={t('program.scheduleRange', {
            start: formatDate(range.start, 'dayMonth'),
            end: formatDate(range.end, 'dayMonthYear'),
          })}
        />
      )}
      {range && range.start < today && (
        <Banner tone="warning" message={t('program.schedulePast')} />
      )}
    </FormScreen>
  );
}
