import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { layout } from '@/constants/layout';
import { DIAL_SIZE } from '@/constants/theme';
import { useRemainingSeconds } from '@/hooks/session/use-remaining-seconds';
import { useColors } from '@/hooks/use-theme';
import { getRemainingMs, isRunning, type Countdown } from '@/lib/runner/countdown';

const STROKE_WIDTH = 10;
const CENTER = DIAL_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  countdown: Countdown;
  phaseLabel: string;
}

// The ring has a fixed size and its digits are already large, so its texts do not scale.
function CountdownDigits({ countdown, phaseLabel }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(countdown);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${phaseLabel}. ${t('runner.secondsLeft', { seconds })}`}
      style={[StyleSheet.absoluteFill, layout.center]}
    >
      <AppText variant="timer" maxFontSizeMultiplier={1}>
        {seconds}
      </AppText>
      <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1}>
        {phaseLabel}
      </AppText>
    </View>
  );
}

/** The arc is animated on the UI thread. With reduced motion it moves once per second. */
export function CountdownRing({ countdown, phaseLabel }: CountdownRingProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    const remainingMs = getRemainingMs(countdown, performance.now());
    remainingFraction.set(remainingMs / countdown.durationMs);
    if (!isRunning(countdown)) return;
    const easing = isMotionReduced
      ? Easing.steps(Math.ceil(remainingMs / 1000) || 1, false)
      : Easing.linear;
    remainingFraction.set(
      withTiming(0, { duration: remainingMs, easing, reduceMotion: ReduceMotion.Never }),
    );
  }, [countdown, isMotionReduced, remainingFraction]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));

  return (
    <View>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          animatedProps={arcProps}
          stroke={countdown.phase === 'hold' ? colors.accent : colors.success}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <CountdownDigits countdown={countdown} phaseLabel={phaseLabel} />
    </View>
  );
}
