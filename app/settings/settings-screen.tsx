import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddHorseButton } from '@/components/horses/add-horse-button';
import { HorseList } from '@/components/horses/horse-list';
import { RestorePurchaseButton } from '@/components/purchase/restore-purchase-button';
import { AboutSections } from '@/components/settings/about-sections';
import { DataSection } from '@/components/settings/data-section';
import { ActionRow } from '@/components/ui/action-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RadioChips } from '@/components/ui/chip-group';
import { Deferred } from '@/components/ui/deferred';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLanguage } from '@/hooks/use-language';
import { useAccess } from '@/hooks/use-ownership';
import { useSetting } from '@/hooks/use-setting';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/languages';
import type { RouteProps } from '@/lib/navigation/routes';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { fullUnlocked } = useAccess();
  const language = useLanguage();
  const [, setLanguage] = useSetting('language');
  const [ttsEnabled, setTtsEnabled] = useSetting('ttsEnabled');

  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent>
        <Section title={t('settings.horses')}>
          <HorseList />
          <AddHorseButton variant="secondary" />
        </Section>
        <Section title={t('settings.training')}>
          <Card>
            <SwitchRow
              label={t('settings.voice')}
              hint={t('settings.voiceHint')}
              value={ttsEnabled}
              onChange={setTtsEnabled}
            />
          </Card>
          <ActionRow
            icon="bell-outline"
            label={t('reminders.title')}
            onPress={() => navigation.navigate('Reminders')}
          />
        </Section>
        <Section title={t('settings.language')}>
          <RadioChips
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </Section>
        <Section title={t('purchase.title')}>
          {fullUnlocked ? (
            <Banner tone="success" message={t('purchase.owned')} />
          ) : (
            <Button label={t('purchase.unlock')} onPress={() => navigation.navigate('Paywall')} />
          )}
          <RestorePurchaseButton />
        </Section>
        <Deferred>
          <DataSection />
          <AboutSections />
        </Deferred>
      </ScrollContent>
    </StackScreen>
  );
}
