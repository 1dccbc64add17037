import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import { useSetting } from '@/hooks/use-setting';

export function HandsFreeSwitch({ acceptsGestures }: { acceptsGestures: boolean }): ReactElement {
  const { t } = useTranslation();
  const [handsFree, setHandsFree] = useSetting('handsFree');
  const [ttsEnabled] = useSetting('ttsEnabled');
  const voiceHint = ttsEnabled ? t('runner.handsFreeHint') : t('runner.handsFreeMuted');
  return (
    <SwitchRow
      label={t('runner.handsFree')}
      hint={acceptsGestures ? t('runner.gestureHint') : voiceHint}
      isRowPressable={!acceptsGestures}
      value={handsFree}
      onChange={setHandsFree}
    />
  );
}
