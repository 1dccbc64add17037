import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/use-app-navigation';

import { IconButton } from './icon-button';
import { Screen, type ScreenProps } from './screen';

/** A screen above the tabs. It has a back button unless it is the first in the stack. */
export function StackScreen(props: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const backButton = navigation.canGoBack() && (
    <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
  );
  return <Screen leftAction={backButton} {...props} />;
}
