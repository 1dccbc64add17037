import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import type { ColorRole } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface IconRowProps {
  icon: IconName;
  text: string;
  iconColor?: ColorRole;
}

export function IconRow({ icon, text, iconColor = 'accent' }: IconRowProps): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} color={iconColor} />
      <AppText style={layout.fill}>{text}</AppText>
    </View>
  );
}
