import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';

const TONE_ICONS = {
  accent: 'information-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  title?: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function Banner({ tone, message, title, children }: BannerProps): ReactElement {
  const colors = useColors();
  const textColor = tone === 'accent' ? 'text' : tone;
  return (
    <Card style={{ backgroundColor: colors[`${tone}Tint`], borderColor: colors[`${tone}Border`] }}>
      <View style={layout.tightRow}>
        <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
        <View style={layout.fill}>
          {title !== undefined && (
            <AppText variant="strong" color={textColor}>
              {title}
            </AppText>
          )}
          <AppText variant={title === undefined ? 'label' : 'footnote'} color={textColor}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
