import { screen } from '@testing-library/react-native';

import { startApp } from '@/test/support/device';
import { listUnlockedExercises } from '@/test/support/library';
import { enterText, openTab, press, selectOption, setSwitch } from '@/test/support/user-actions';

async function openLibrary(options) {
  await startApp({ isPurchased: true, ...options });
  await openTab('Library');
}

it.each([
  ['a title, whatever its case and spacing', '  BELLY   lift ', ['Belly lift']],
  ['a title without its hyphen', 'rein back', ['Rein-back']],
  ['a title typed with accents', 'hïll wálk', ['Hill walk']],
  ['a purpose', 'settle', ['Head lowering']],
  ['a goal together with a title', 'topline poles', ['Walk over poles', 'Raised poles']],
])('finds %s', async (_description, query, expectedTitles) => {
  await openLibrary();

  await enterText('Search exercises', query);

  expect(listUnlockedExercises()).toEqual(expectedTitles);
});

it('filters by goal', async () => {
  await openLibrary({ isPurchased: false });

  await selectOption('Topline');

  expect(listUnlockedExercises()).toEqual([
    'Head lowering',
    'Chin to knees',
    'Chin to girth',
    'Belly lift',
    'Walk over poles',
  ]);
});

it('repeats a query without results and offers the whole list', async () => {
  await openLibrary();

  await enterText('Search exercises', '%piaffe(');
  expect(screen.getByText('No exercise matches “%piaffe(”')).toBeVisible();
  await press('Show all exercises');

  expect(listUnlockedExercises()).toHaveLength(28);
});

it('shows the details of an exercise', async () => {
  await openLibrary();

  await press('Chin to girth');

  expect(screen.getByRole('img', { name: 'Chin to girth' })).toBeVisible();
  expect(screen.getByText('Bends the neck evenly to each side.')).toBeVisible();
  expect(screen.getByText('6 × 5 s, half on each side')).toBeVisible();
  expect(screen.getByText('One held bend to the side.')).toBeVisible();
  expect(screen.getByText('Helmet · Gloves · Halter · Lead rope · Treats')).toBeVisible();
  expect(screen.getByText('The horse snatches or bites.')).toBeVisible();
});

it('offers "Add to plan day" only in the full version', async () => {
  await openLibrary({ isPurchased: false });

  await press('Belly lift');

  expect(screen.queryByText('Add to plan day')).toBeNull();
});

it('drops an exercise that is not for this horse from the default session', async () => {
  await openLibrary();
  await press('Belly lift');

  await setSwitch('Not for this horse', true);
  await press('Back');
  await openTab('Today');

  expect(screen.getByText('Head lowering')).toBeVisible();
  expect(screen.queryByText('Belly lift')).toBeNull();
});
