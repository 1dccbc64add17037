import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';

import { LogEditor } from '@/components/logs/log-editor';
import { useLogForm } from '@/hooks/logs/use-log-form';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { createManualLog } from '@/lib/logs/log-form';
import type { RouteProps } from '@/lib/navigation/routes';

export function NewLogScreen({ route }: RouteProps<'NewLog'>): ReactElement {
  const [initialLog] = useState(() => createManualLog(nanoid(), route.params.horseId, Date.now()));
  const form = useLogForm(initialLog);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  return <LogEditor initialLog={initialLog} form={form} onSaved={disableGuard} />;
}
