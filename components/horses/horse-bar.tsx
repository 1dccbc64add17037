import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RadioChips } from '@/components/ui/chip-group';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { RADII } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useActiveHorse, useIsAllowed, useOwnership } from '@/hooks/use-ownership';
import { useWrite } from '@/hooks/use-write';
import { selectHorse } from '@/lib/horses/horse-writes';

import { AddHorseButton } from './add-horse-button';

/** The selected horse's name, which opens its profile, and the switcher of the full version. */
export function HorseBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { horses } = useOwnership();
  const horse = useActiveHorse();
  const canSwitch = useIsAllowed({ feature: 'moreHorses' }) && horses.length > 1;
  const runWrite = useWrite();

  return (
    <View style={layout.tightStack}>
      <View style={styles.bar}>
        <Touchable
          aria-label={t('horse.openProfile', { name: horse.name })}
          onPress={() => navigation.navigate('HorseProfile', { horseId: horse.id })}
          style={[layout.tightRow, styles.profile]}
        >
          <Icon name="horse-variant" size={28} color="accent" />
          <AppText variant="headline" style={layout.shrink}>
            {horse.name}
          </AppText>
          <Icon name="chevron-right" />
        </Touchable>
        <AddHorseButton variant="plain" />
      </View>
      {canSwitch && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <RadioChips
            label={t('settings.horses')}
            options={horses.map(({ id, name }) => ({ value: id, label: name }))}
            value={horse.id}
            onChange={(horseId) => runWrite((database) => selectHorse(database, horseId))}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  profile: { flexShrink: 1, borderRadius: RADII.control },
});
