import type { IconName } from '@/components/ui/icon';
import type { Mood } from '@/db/column-types';

export const MOOD_ICONS: Record<Mood, IconName> = {
  1: 'emoticon-frown-outline',
  2: 'emoticon-confused-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};
