import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/form/date-field';
import { FieldError } from '@/components/form/field-error';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { TimeField } from '@/components/form/time-field';
import { ReadOnlyBanner } from '@/components/horses/read-only-banner';
import { Deferred } from '@/components/ui/deferred';
import { Section } from '@/components/ui/section';
import { layout } from '@/constants/layout';
import type { SessionLog } from '@/db/records';
import type { LogForm } from '@/hooks/logs/use-log-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useHorse } from '@/hooks/use-ownership';
import { useWrite } from '@/hooks/use-write';
import { getSessionTitle } from '@/lib/i18n/record-texts';
import type { InitialLog } from '@/lib/logs/log-form';
import { saveLog } from '@/lib/logs/log-writes';

import { LogItemsField } from './log-items-field';
import { MoodField } from './mood-field';

function TimestampFields({ control }: Pick<LogForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field: date, fieldState } = useController({ control, name: 'localDate' });
  const { field: time } = useController({
    control,
    name: 'localTime',
    rules: { deps: 'localDate' },
  });
  return (
    <Section title={t('log.date')}>
      <View style={layout.wrap}>
        <DateField value={date.value} onChange={date.onChange} disabled={date.disabled} />
        <TimeField value={time.value} onChange={time.onChange} disabled={time.disabled} />
      </View>
      <FieldError messageKey={fieldState.error?.message} />
    </Section>
  );
}

interface LogEditorProps {
  initialLog: InitialLog;
  form: LogForm;
  /** Called after the write, before the Logbook opens. */
  onSaved: () => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** The log form for a finished session, an entry by hand and a stored entry. */
export function LogEditor({ initialLog, form, onSaved, children }: LogEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const horse = useHorse(initialLog.horseId);
  const runWrite = useWrite();

  async function submitLog(log: SessionLog): Promise<void> {
    if (!(await runWrite((database) => saveLog(database, log)))) return;
    onSaved();
    navigation.popTo('Tabs', { screen: 'Logbook' });
  }

  return (
    <FormScreen
      title={t('log.title')}
      caption={`${horse?.name} · ${getSessionTitle(initialLog, t)}`}
      form={form}
      onSubmit={submitLog}
    >
      <ReadOnlyBanner horseId={initialLog.horseId} />
      <MoodField control={form.control} />
      <TimestampFields control={form.control} />
      <Section title={t('log.duration')}>
        <TextField
          control={form.control}
          name="durationMinutes"
          label={t('log.duration')}
          inputMode="numeric"
        />
      </Section>
      <Section title={t('log.notes')} note={t('common.optional')}>
        <TextField control={form.control} name="notes" label={t('log.notes')} multiline />
      </Section>
      <Deferred>
        <LogItemsField form={form} />
        {children}
      </Deferred>
    </FormScreen>
  );
}
