import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressMeter } from '@/components/ui/progress-meter';
import { layout } from '@/constants/layout';
import { WINTER_PROGRAM } from '@/content/winter-program';
import { useAccessGate } from '@/hooks/purchase/use-access-gate';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ProgramProgress } from '@/lib/program/program-rules';

export function ProgramCard({
  horseId,
  progress,
}: {
  horseId: string;
  progress: ProgramProgress;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireAccess = useAccessGate();
  const { doneCount, totalCount } = progress;

  function openScheduler(): void {
    requireAccess({ feature: 'plan' }, () => navigation.navigate('ScheduleProgram', { horseId }));
  }

  return (
    <Card>
      <View style={layout.tightRow}>
        <Icon name="snowflake" color="accent" />
        <AppText role="heading" aria-level={2} variant="title" style={layout.fill}>
          {t(WINTER_PROGRAM.titleKey)}
        </AppText>
      </View>
      <AppText variant="footnote" color="secondaryText">
        {t('winterProgram.description')}
      </AppText>
      <AppText variant="strong">
        {t('program.progress', { done: doneCount, total: totalCount })}
      </AppText>
      <ProgressMeter label={t(WINTER_PROGRAM.titleKey)} fraction={doneCount / totalCount} />
      {doneCount === totalCount && <Banner tone="success" message={t('program.complete')} />}
      <Button
        label={t('program.schedule')}
        icon="calendar-plus"
        variant="secondary"
        onPress={openScheduler}
      />
    </Card>
  );
}
