import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { layout } from '@/constants/layout';
import { useDateFormatter, useLanguage } from '@/hooks/use-language';
import { toLocalDate } from '@/lib/dates/local-date';
import { formatNumber } from '@/lib/i18n/formats';
import { RECORD_KINDS } from '@/lib/transfer/backup-schema';
import { hasAdditions, type RestorePreview } from '@/lib/transfer/restore-backup';

interface RestoreSummaryProps {
  createdAt: number;
  preview: RestorePreview;
}

/** What a restore will add, and how it affects which horse is free. */
export function RestoreSummary({ createdAt, preview }: RestoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const { additions, freeHorse, displacedHorse } = preview;
  if (!hasAdditions(preview)) return <Banner tone="success" message={t('restore.nothingNew')} />;

  return (
    <Section
      title={t('restore.willAdd')}
      note={t('restore.madeOn', { date: formatDate(toLocalDate(createdAt), 'dayMonthYear') })}
    >
      <Card>
        {additions.horses.length > 0 && (
          <AppText variant="strong">
            {additions.horses.map((horse) => horse.name).join(', ')}
          </AppText>
        )}
        {RECORD_KINDS.map((kind) => {
          const label = t(`restore.kinds.${kind}`);
          const recordCount = formatNumber(additions[kind].length, language);
          return (
            <View
              key={kind}
              accessible
              role="group"
              aria-label={`${label}: ${recordCount}`}
              style={layout.row}
            >
              <AppText style={layout.fill}>{label}</AppText>
              <AppText variant="strong">{recordCount}</AppText>
            </View>
          );
        })}
      </Card>
      {freeHorse && (
        <Banner tone="accent" message={t('restore.readOnlyNote', { name: freeHorse.name })} />
      )}
      {freeHorse && displacedHorse && (
        <Banner
          tone="warning"
          message={t('restore.displacedNote', {
            name: freeHorse.name,
            displacedName: displacedHorse.name,
          })}
        />
      )}
    </Section>
  );
}
