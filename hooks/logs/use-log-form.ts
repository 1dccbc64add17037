import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { LogDraft } from '@/db/column-types';
import type { SessionLog } from '@/db/records';
import { useIsAllowed } from '@/hooks/use-ownership';
import { createLogFormSchema, toLogDraft, type InitialLog } from '@/lib/logs/log-form';

export type LogForm = UseFormReturn<LogDraft, unknown, SessionLog>;

export function useLogForm(initialLog: InitialLog, savedDraft: LogDraft | null = null): LogForm {
  const isEditable = useIsAllowed({ horseId: initialLog.horseId });
  return useForm<LogDraft, unknown, SessionLog>({
    defaultValues: savedDraft ?? toLogDraft(initialLog),
    resolver: standardSchemaResolver(createLogFormSchema(initialLog)),
    disabled: !isEditable,
  });
}
