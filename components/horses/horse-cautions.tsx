import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { TextSection } from '@/components/ui/section';
import type { Horse } from '@/db/records';

/** What to keep in mind about the horse before a session. */
export function HorseCautions({ horse }: { horse: Horse }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {horse.healthFlag && <Banner tone="warning" message={t('horse.vetBanner')} />}
      {horse.limitations !== null && (
        <TextSection title={t('horse.limitations')} text={horse.limitations} />
      )}
      {horse.vetNote !== null && <TextSection title={t('horse.vetNote')} text={horse.vetNote} />}
    </>
  );
}
