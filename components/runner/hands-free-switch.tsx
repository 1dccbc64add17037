import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import { useSetting } from '@/hooks/use-setting';

export function HandsFreeSwitch({ showsGestureHint }: { showsGestureHint: boolean }): ReactElement {
  const { t } = useTranslation();
  const [handsFree, setHandsFree] = useSetting('handsFree');
  const [ttsEnabled] = useSetting('ttsEnabled');
  const voiceHint = ttsEnabled ? t('runner.handsFreeHint') : t('runner.handsFreeMuted');
  return (
    <SwitchRow
      label={t('runner.handsFree')}
      hint={showsGestureHint ? t('runner.gestureHint') : voiceHint}
      value={handsFree}
      onChange={setHandsFree}
    />
  );
}
