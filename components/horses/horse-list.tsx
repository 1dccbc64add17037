import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RowLabel } from '@/components/ui/row-label';
import { layout } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOwnership } from '@/hooks/use-ownership';
import { useWrite } from '@/hooks/use-write';
import { isAllowed } from '@/lib/access/access-rules';
import { selectHorse } from '@/lib/horses/horse-writes';

/** Every horse, read-only ones included, to select or open. */
export function HorseList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownership = useOwnership();
  const runWrite = useWrite();

  return (
    <View role="radiogroup" aria-label={t('settings.horses')} style={layout.stack}>
      {ownership.horses.map(({ id: horseId, name, isActive }) => (
        <View key={horseId} style={layout.tightRow}>
          <PressableCard
            role="radio"
            aria-label={name}
            aria-checked={isActive}
            highlighted={isActive}
            onPress={() => runWrite((database) => selectHorse(database, horseId))}
            style={[layout.fill, layout.row]}
          >
            <Icon name={isActive ? 'radiobox-marked' : 'radiobox-blank'} color="accent" />
            <RowLabel
              label={name}
              hint={isAllowed(ownership, { horseId }) ? undefined : t('horse.readOnlyTitle')}
            />
          </PressableCard>
          <IconButton
            icon="pencil-outline"
            label={t('horse.openProfile', { name })}
            onPress={() => navigation.navigate('HorseProfile', { horseId })}
          />
        </View>
      ))}
    </View>
  );
}
