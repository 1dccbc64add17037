import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { chooseFile, getControl, press, pressInDevPanel } from '@/scripts/browser/page-actions';

import { completeOnboarding, openTodayInPlan, saveLogEntry, test } from './fixtures';

test('runs from first launch to the logbook, across reloads', async ({ page }) => {
  await completeOnboarding(page);
  await press(page, 'Start session');
  await press(page, 'Start');
  await expect(page.getByText('1/3')).toBeVisible();
  await press(page, 'Next');
  await press(page, 'Leave session');
  await press(page, 'Keep for later');

  await page.reload();
  await press(page, 'Resume session');
  await press(page, 'Leave session');
  await press(page, 'Log what is done');
  await page.getByLabel('Notes').fill('Calm and soft');
  await saveLogEntry(page);
  await expect(getControl(page, 'Add entry')).toBeVisible();
  await page.reload();
  await press(page, 'Logbook', 'tab');

  await expect(getControl(page, /Mood 4 of 5.*Head lowering ×1.*Calm and soft/)).toBeVisible();
});

test('buys, plans a week, runs the planned session and shows it in Progress', async ({ page }) => {
  await completeOnboarding(page);
  await press(page, 'Plan', 'tab');
  await press(page, 'Buy for €14.99');
  await openTodayInPlan(page);
  await press(page, 'Session', 'radio');
  await press(page, 'Save');
  for (const type of ['Rest day', 'Riding', 'Session', 'Riding', 'Session', 'Rest day']) {
    await press(page, /No plan$/);
    await press(page, type, 'radio');
    await press(page, 'Save');
  }

  await press(page, 'Today', 'tab');
  await expect(page.getByText('Planned session · 17:00')).toBeVisible();
  for (const name of ['Start session', 'All reps done', 'Leave session', 'Log what is done'])
    await press(page, name);
  await saveLogEntry(page);
  await press(page, 'Progress');

  await expect(page.getByLabel('Topline. Sessions: 1, Reps: 3, Average mood: 4.0')).toBeVisible();
});

test('plays the real clips of a hands-free session in order', async ({ page }) => {
  await completeOnboarding(page);
  await press(page, 'Start session');
  await press(page, 'Hands-free', 'switch');
  await press(page, 'Leave session');
  await press(page, 'Discard session');
  await press(page, 'Plan', 'tab');
  await press(page, 'Buy for €14.99');
  await openTodayInPlan(page);
  await press(page, 'Session', 'radio');
  for (let index = 0; index < 4; index += 1) await press(page, /^Remove/);
  await press(page, 'Add exercises');
  await press(page, /^Withers rock/, 'checkbox');
  await press(page, 'Add (1)');
  await page.getByLabel('Reps: Head lowering').fill('2');
  await page.getByLabel('Reps: Withers rock').fill('2');
  await press(page, 'Save');
  await press(page, 'Today', 'tab');
  await page.evaluate(() => {
    window.playedClips = [];
    const { play } = HTMLMediaElement.prototype;
    // play() resolves only once the browser has decoded the clip and started it.
    HTMLMediaElement.prototype.play = async function () {
      const [, clipName] = this.src.match(/(\w+)\.\w+\.\w+$/);
      await play.call(this);
      window.playedClips.push(clipName);
    };
  });

  await press(page, 'Start session');
  await expect(page.getByRole('heading', { name: 'Log entry' })).toBeVisible({ timeout: 120_000 });

  expect(await page.evaluate(() => window.playedClips.join(' '))).toBe(
    'head_lowering get_ready 03 02 01 hold_start hold_end 01 hold_end 02 done ' +
      'withers_rock get_ready 03 02 01 hold_start hold_end 01 other_side hold_start hold_end 02 done',
  );
});

test('finds the same logbook after a backup, a wipe and a restore', async ({ page }) => {
  async function downloadFile(buttonName) {
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
    return readFile(await download.path());
  }
  await press(page, 'I understand');
  await pressInDevPanel(page, 'Load demo data');
  await press(page, 'Settings');
  const csvBefore = (await downloadFile(/^Export the logbook/)).toString();
  const backup = await downloadFile(/^Make a backup/);

  await pressInDevPanel(page, 'Wipe install');
  await press(page, 'I understand');
  await press(page, 'Restore from a backup');
  await chooseFile(page, 'Choose a file', backup);
  await press(page, 'Restore');
  await press(page, 'Settings');

  expect(csvBefore.split('\r\n')).toHaveLength(71);
  expect((await downloadFile(/^Export the logbook/)).toString()).toBe(csvBefore);
});

test('ignores touches while the screen is locked', async ({ page }) => {
  await completeOnboarding(page);
  await press(page, 'Start session');
  const fillButton = await getControl(page, 'All reps done').boundingBox();
  await press(page, 'Lock the screen');

  await page.mouse.click(fillButton.x + 10, fillButton.y + 10);
  await getControl(page, 'Slide to unlock').hover();
  await page.mouse.down();
  await page.mouse.move(380, 780, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText('Slide to unlock')).toBeHidden();
  await expect(page.getByText('0/3')).toBeVisible();
});
