import { readFileSync } from 'node:fs';

import {
  chooseFile,
  getControl,
  press,
  pressInDevPanel,
  pressSlowly,
} from '@/scripts/browser/page-actions';

export function readTexts(language) {
  const readLocaleFile = (name) =>
    JSON.parse(readFileSync(`locales/${language}/${name}.json`, 'utf8'));
  return { ...readLocaleFile('ui'), ...readLocaleFile('content') };
}

/** Opens every screen and its main states, and calls `inspect(screenName)` on each. */
export async function visitAllScreens(page, language, inspect) {
  const texts = readTexts(language);
  const goBack = () => press(page, texts.common.back);

  async function inspectWhenSettled(screenName) {
    await page.waitForTimeout(400);
    await inspect(screenName);
  }

  async function openAndInspect(screenName, controlName, role) {
    await press(page, controlName, role);
    await page.mouse.move(0, 0);
    await inspectWhenSettled(screenName);
  }

  // The date decides which exercises and date texts are on screen.
  await page.clock.setSystemTime(new Date('2027-09-23T12:00:00+02:00'));
  await getControl(page, texts.disclaimer.accept).waitFor();
  await inspectWhenSettled('disclaimer');
  await openAndInspect('first-horse', texts.disclaimer.accept);
  await openAndInspect('first-horse-invalid', texts.common.save);
  await openAndInspect('restore', texts.restore.title);
  await chooseFile(page, texts.restore.chooseFile, Buffer.from('{"format'));
  await inspectWhenSettled('restore-rejected');
  await chooseFile(page, texts.restore.chooseAnother, readFileSync('test/fixtures/backup-v1.json'));
  await inspectWhenSettled('restore-preview');
  await goBack();
  await page
    .getByRole('textbox', { name: texts.horse.name, exact: true })
    .fill('Stjärnfall av Norrgården');
  await press(page, texts.goals.topline, 'checkbox');
  await press(page, texts.horse.healthFlag, 'switch');
  await openAndInspect('today-free', texts.common.save);
  await openAndInspect('runner', texts.today.start);
  await openAndInspect('leave-dialog', texts.runner.leave);
  await openAndInspect('today-resume', texts.runner.keep);
  await press(page, texts.resume.action);
  for (let index = 0; index < 2; index += 1) await pressSlowly(page, texts.runner.next);
  await openAndInspect('runner-sided', texts.runner.start);
  await press(page, texts.runner.skip);
  await openAndInspect('runner-manual', texts.runner.next);
  await openAndInspect('session-log', texts.runner.finish);
  await goBack();
  await press(page, texts.runner.discard);
  await openAndInspect('library', texts.tabs.library, 'tab');
  await page.getByRole('searchbox').fill('piaffe');
  await inspectWhenSettled('library-empty');
  await openAndInspect('paywall', texts.tabs.plan, 'tab');
  await openAndInspect('programs-free', texts.tabs.programs, 'tab');
  await openAndInspect('logbook-empty', texts.tabs.logbook, 'tab');

  await pressInDevPanel(page, 'Wipe install');
  await getControl(page, texts.disclaimer.accept).waitFor();
  await pressInDevPanel(page, 'Load demo data');
  await openAndInspect('today-planned', 'Saga', 'radio');
  await openAndInspect('horse-profile', texts.horse.openProfile.replace('{{name}}', 'Saga'));
  await goBack();
  await openAndInspect('settings', texts.settings.title);
  await openAndInspect('reminders', texts.reminders.title);
  await goBack();
  await goBack();
  await press(page, texts.tabs.library, 'tab');
  await openAndInspect('exercise-detail', new RegExp(texts.exercises['shoulder-in'].title));
  await openAndInspect('add-to-plan', texts.plan.addExercise);
  await goBack();
  await goBack();
  await openAndInspect('plan', texts.tabs.plan, 'tab');
  await openAndInspect('plan-day', /18:00/);
  await openAndInspect('time-picker', `${texts.log.time}: 18:00`);
  await press(page, texts.common.cancel);
  await openAndInspect('exercise-picker', texts.exercise.add);
  await press(page, texts.common.close);
  await goBack();
  await openAndInspect('programs', texts.tabs.programs, 'tab');
  await openAndInspect('schedule-program', texts.program.schedule);
  await goBack();
  await openAndInspect('logbook', texts.tabs.logbook, 'tab');
  await openAndInspect('progress', texts.progress.title);
  await goBack();
  await openAndInspect('new-log', texts.log.add);
  await openAndInspect('date-picker', new RegExp(`^${texts.log.date}:`));
  await press(page, texts.common.ok);
  await goBack();
  await pressInDevPanel(page, 'refunded', 'radio');
  await openAndInspect('today-refunded', texts.tabs.today, 'tab');
  await pressInDevPanel(page, 'owned', 'radio');
  await press(page, texts.today.start);
  await openAndInspect('touch-lock', texts.runner.lock);
}
