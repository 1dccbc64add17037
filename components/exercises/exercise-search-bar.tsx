import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/constants/layout';
import {
  MIN_TOUCH_SIZE,
  PINNED_MAX_FONT_SCALE,
  RADII,
  SPACING,
  TEXT_VARIANTS,
} from '@/constants/theme';
import type { ExerciseSearch } from '@/hooks/use-exercise-search';
import { createStylesHook, useColors } from '@/hooks/use-theme';

import { GoalFilter } from './goal-filter';

export function ExerciseSearchBar({ search }: { search: ExerciseSearch }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[layout.tightRow, styles.field]}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={t('library.search')}
          placeholder={t('library.search')}
          placeholderTextColor={colors.secondaryText}
          value={search.query}
          onChangeText={search.setQuery}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.input}
        />
        {search.query !== '' && (
          <IconButton
            icon="close"
            label={t('library.clearSearch')}
            onPress={() => search.setQuery('')}
          />
        )}
      </View>
      <GoalFilter goal={search.goal} onChange={search.setGoal} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  field: {
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
  },
}));
