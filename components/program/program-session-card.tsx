import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/constants/layout';
import type { ProgramSession } from '@/content/types';
import { useIsAllowed } from '@/hooks/use-ownership';
import { formatEquipment } from '@/lib/i18n/record-texts';
import { outlineProgramSession } from '@/lib/program/program-rules';
import { estimateMinutes, listEquipment } from '@/lib/session/session-outline';

interface ProgramSessionCardProps {
  session: ProgramSession;
  isDone: boolean;
  isNext: boolean;
  onPress: () => void;
}

export function ProgramSessionCard({
  session,
  isDone,
  isNext,
  onPress,
}: ProgramSessionCardProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = !useIsAllowed({ programSessionId: session.id });
  const outline = outlineProgramSession(session);
  const title = t(session.titleKey);
  const summary = `${t(`places.${session.setting}`)} · ${t('units.minutes', { minutes: estimateMinutes(outline.items) })}`;
  const equipment = formatEquipment(listEquipment(outline), t);
  const description = [title, summary, equipment, isDone && t('common.done')]
    .filter(Boolean)
    .join(', ');

  return (
    <PressableCard
      aria-label={isLocked ? t('common.locked', { title: description }) : description}
      highlighted={isNext}
      onPress={onPress}
      style={layout.row}
    >
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? 'success' : 'inputBorder'}
      />
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="label" color="accent">
          {summary}
        </AppText>
        <AppText variant="footnote" color="secondaryText">
          {equipment}
        </AppText>
      </View>
      <Icon
        name={isLocked ? 'lock-outline' : 'play'}
        color={isLocked ? 'secondaryText' : 'accent'}
      />
    </PressableCard>
  );
}
