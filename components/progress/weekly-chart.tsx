import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { FONT_FAMILIES } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-language';
import { useColors } from '@/hooks/use-theme';
import { getWeekNumber } from '@/lib/dates/local-date';
import { listAxisTicks, type WeekTotal } from '@/lib/progress/progress-rules';

// Coordinates in the SVG's view box.
const WIDTH = 320;
const HEIGHT = 180;
const PLOT = { left: 28, top: 20, bottom: 156 };
const BAR_WIDTH = 24;

export function WeeklyChart({ weeks }: { weeks: readonly WeekTotal[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatDate = useDateFormatter();
  const ticks = listAxisTicks(Math.max(...weeks.map((week) => week.sessionCount)));
  const columnWidth = (WIDTH - PLOT.left) / weeks.length;
  const labelProps = {
    fill: colors.secondaryText,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 13,
  };
  const description = weeks
    .map(({ weekStart, sessionCount }) =>
      t('progress.chartEntry', { date: formatDate(weekStart, 'dayMonth'), sessionCount }),
    )
    .join('; ');

  function toY(sessionCount: number): number {
    return PLOT.bottom - (sessionCount / Math.max(...ticks)) * (PLOT.bottom - PLOT.top);
  }

  return (
    <View accessible role="img" aria-label={`${t('progress.chartTitle')}. ${description}`}>
      <AppText variant="caption" color="secondaryText">
        {t('progress.sessions')}
      </AppText>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={PLOT.left} x2={WIDTH} y1={toY(tick)} y2={toY(tick)} stroke={colors.border} />
            <Text {...labelProps} x={PLOT.left - 8} y={toY(tick) + 4} textAnchor="end">
              {String(tick)}
            </Text>
          </G>
        ))}
        {weeks.map(({ weekStart, sessionCount }, index) => {
          const centerX = PLOT.left + (index + 0.5) * columnWidth;
          const top = toY(sessionCount);
          return (
            <G key={weekStart}>
              <Rect
                x={centerX - BAR_WIDTH / 2}
                y={top}
                width={BAR_WIDTH}
                height={PLOT.bottom - top}
                rx={4}
                fill={colors.accent}
              />
              <Text {...labelProps} x={centerX} y={HEIGHT - 6} textAnchor="middle">
                {String(getWeekNumber(weekStart))}
              </Text>
            </G>
          );
        })}
      </Svg>
      <AppText variant="caption" color="secondaryText" centered>
        {t('progress.weekAxis')}
      </AppText>
    </View>
  );
}
