import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '@/app.json';
import { AppText } from '@/components/ui/app-text';
import { Section, TextSection } from '@/components/ui/section';

import { DisclaimerCard } from './disclaimer-card';

const ASSET_CREDITS = {
  typeface: 'Inter (SIL OFL 1.1)',
  icons: 'Material Design Icons (Apache 2.0)',
  voices:
    'eSpeak NG; Festival (University of Edinburgh); CMU ARCTIC SLT (© 2003 Carnegie Mellon ' +
    'University, Nagoya Institute of Technology, Tokyo Institute of Technology); Suopuhe ' +
    '(© 2000–2003 University of Helsinki, University of Joensuu)',
};

export function AboutSections(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('settings.disclaimer')}>
        <DisclaimerCard />
      </Section>
      <TextSection title={t('settings.privacy')} text={t('settings.privacyText')} />
      <Section title={t('settings.credits')}>
        <AppText>{t('settings.creditsContent')}</AppText>
        <AppText>{t('settings.creditsAssets', ASSET_CREDITS)}</AppText>
      </Section>
      <TextSection
        title={t('settings.about')}
        text={t('settings.version', { version: appConfig.expo.version })}
      />
    </>
  );
}
