import type { ReactElement } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { ScrollContent } from './scroll-content';

interface ErrorScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces the whole app, so it needs neither navigation nor the database. */
export function ErrorScreen({
  title,
  message,
  actionLabel,
  onAction,
}: ErrorScreenProps): ReactElement {
  return (
    <Screen title="Kavio" footer={<Button label={actionLabel} onPress={onAction} />}>
      <ScrollContent>
        <EmptyState icon="alert-circle-outline" title={title} message={message} />
      </ScrollContent>
    </Screen>
  );
}
