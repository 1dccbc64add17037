import { act, fireEvent, screen } from '@testing-library/react-native';

/** The longest chain of a render, the query that it starts and the next render. */
const MAX_UPDATE_ROUNDS = 5;

export async function flushUpdates() {
  for (let round = 0; round < MAX_UPDATE_ROUNDS; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceSeconds(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await flushUpdates();
}

/** Of several matches, returns the last: a dialog is rendered after the screen that it covers. */
function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export async function press(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await flushUpdates();
}

export async function pressInOrder(...names) {
  for (const name of names) await press(name);
}

export async function doubleTap(name) {
  const button = getControl(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

export function selectOption(name) {
  return press(name, 'radio');
}

export async function setSwitch(label, value) {
  fireEvent(getControl(label, 'switch'), 'valueChange', value);
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Marks every exercise of the open session as done, which opens the log entry. */
export async function completeAllExercises() {
  await press('All reps done');
  while (screen.queryByLabelText('Next exercise'))
    await pressInOrder('Next exercise', 'All reps done');
  await press('Finish and log');
}

export async function saveLogEntry(mood = 4) {
  await selectOption(new RegExp(`^Mood ${mood} `));
  await press('Save');
}

export async function completeOnboarding(horseName = 'Birk') {
  await press('I understand');
  await enterText('Name', horseName);
  await press('Save');
}

export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function listLogRows() {
  return listLabels(/^Mood \d of 5: \w+\. /);
}
