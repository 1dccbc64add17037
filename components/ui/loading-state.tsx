import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { layout } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

/** Most reads finish sooner, and a spinner shown for one frame only flickers. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View style={[layout.fill, layout.center]}>
      {isSpinnerVisible && (
        <ActivityIndicator
          size="large"
          color={colors.accent}
          accessibilityLabel={t('common.loading')}
        />
      )}
    </View>
  );
}
