import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { createStylesHook } from '@/hooks/use-theme';

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { name: 'Today', labelKey: 'tabs.today', icon: 'horseshoe' },
  { name: 'Library', labelKey: 'tabs.library', icon: 'book-open-variant' },
  { name: 'Plan', labelKey: 'tabs.plan', icon: 'calendar-week' },
  { name: 'Programs', labelKey: 'tabs.programs', icon: 'snowflake' },
  { name: 'Logbook', labelKey: 'tabs.logbook', icon: 'notebook-outline' },
] as const;

/** Unlike the default tab bar, this one widens a tab for a long label instead of truncating it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            // The label does not scale. With large text, iOS shows it enlarged on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(name)}
            style={[layout.center, styles.tab, isSelected && styles.selected]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="micro" color={color} maxFontSizeMultiplier={1}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 58,
    gap: 2,
    borderTopWidth: 2,
    borderTopColor: colors.page,
  },
  selected: { borderTopColor: colors.accent },
}));
