import englishContent from '@/locales/en/content.json';

import { listLabels } from './user-actions';

const ANY_TITLE = Object.values(englishContent.exercises)
  .map(({ title }) => title)
  .join('|');

function listTitles({ isLocked }) {
  return listLabels(new RegExp(`^(${ANY_TITLE}),`))
    .filter((label) => label.endsWith(', locked') === isLocked)
    .map((label) => label.split(',')[0]);
}

export const listUnlockedExercises = () => listTitles({ isLocked: false });
export const listLockedExercises = () => listTitles({ isLocked: true });
