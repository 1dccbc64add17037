import type { ReactElement } from 'react';

import { layout } from '@/constants/layout';

import { PressableCard } from './card';
import { Icon, type IconName } from './icon';
import { RowLabel, type RowLabelProps } from './row-label';

interface ActionRowProps extends RowLabelProps {
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function ActionRow({ icon, label, hint, onPress, disabled }: ActionRowProps): ReactElement {
  return (
    <PressableCard
      aria-label={hint ? `${label}, ${hint}` : label}
      disabled={disabled}
      onPress={onPress}
      style={layout.row}
    >
      <Icon name={icon} color="accent" />
      <RowLabel label={label} hint={hint} />
      <Icon name="chevron-right" />
    </PressableCard>
  );
}
