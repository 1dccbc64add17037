import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

export function BrandHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <View style={layout.tightStack}>
      <Image source={require('@/assets/icons/logo.png')} style={styles.logo} />
      <AppText role="heading" aria-level={2} variant="headline" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { width: 72, height: 72, alignSelf: 'center', marginBottom: SPACING.sm },
});
