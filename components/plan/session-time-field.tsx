import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeField } from '@/components/form/time-field';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { layout } from '@/constants/layout';
import type { LocalTime } from '@/lib/dates/local-date';
import { DEFAULT_SESSION_TIME } from '@/lib/plan/plan-rules';

interface SessionTimeFieldProps {
  value: LocalTime | null;
  onChange: (time: LocalTime | null) => void;
}

export function SessionTimeField({ value, onChange }: SessionTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('log.time')} note={t('common.optional')}>
      <View style={layout.tightRow}>
        <TimeField
          value={value ?? DEFAULT_SESSION_TIME}
          valueText={value ?? t('plan.noTime', { time: DEFAULT_SESSION_TIME })}
          onChange={onChange}
        />
        {value !== null && (
          <IconButton icon="close" label={t('plan.clearTime')} onPress={() => onChange(null)} />
        )}
      </View>
    </Section>
  );
}
