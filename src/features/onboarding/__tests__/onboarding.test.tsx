import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';

async function openNameStep() {
  const app = await renderApp({ data: null });
  await app.pressButton('Skip');
  return app;
}

async function openReminderStep({ name = '', goal = /General/ } = {}) {
  const app = await openNameStep();
  await app.fillInput('Name (optional)', name);
  await app.pressButton('Continue');
  await app.pressRole('radio', goal);
  await app.pressButton('Continue');
  return app;
}

test('three intro cards precede the name question', async () => {
  const app = await renderApp({ data: null });
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  expect(screen.queryByLabelText('Name (optional)')).toBeNull();
  await app.pressButton('Continue');
  expect(screen.getByLabelText('Name (optional)')).toBeOnTheScreen();
});

test('the trimmed name greets the learner after a restart', async () => {
  const app = await openReminderStep({ name: '  Zoë 🙂 ' });
  await app.pressButton('Get started');
  await app.restartApp();
  expect(screen.getByText('Good morning, Zoë 🙂')).toBeOnTheScreen();
});

test('a name of 31 characters is refused and kept', async () => {
  const app = await openNameStep();
  await app.fillInput('Name (optional)', 'a'.repeat(31));
  await app.pressButton('Continue');
  expect(screen.getByText("That's 1 character too long. The limit is 30.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('a'.repeat(31));
});

test('a name of 30 emoji is stored whole', async () => {
  const app = await openReminderStep({ name: '🙂'.repeat(30) });
  await app.pressButton('Get started');
  expect(screen.getByText(`Good morning, ${'🙂'.repeat(30)}`)).toBeOnTheScreen();
});

test.each([
  [/General/, 'First Words'],
  [/Less anxiety/, 'Steady Nerves'],
  [/Preparation/, 'Ready to Talk'],
  [/Networking/, 'Groups and Networking'],
  [/New friends/, 'Making Friends'],
])('the goal %s starts on %s', async (goal, trackTitle) => {
  const app = await openReminderStep({ goal });
  await app.pressButton('Get started');
  expect(screen.getByText(`${trackTitle} · 1 of 5`)).toBeOnTheScreen();
});

test('the reminder is scheduled at the chosen time', async () => {
  const app = await openReminderStep();
  await app.pressRole('switch', 'Daily reminder');
  await fireEvent.changeText(screen.getByLabelText('Reminder time'), '18:30');
  await app.pressButton('Get started');
  expect(app.device.reminders.scheduledTime).toBe('18:30');
});

test('refused notification permission reverts the switch with a note', async () => {
  const app = await openReminderStep();
  app.device.reminders.setPermission(false);
  await app.pressRole('switch', 'Daily reminder');
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByText('Notifications are off for Thaw')).toBeOnTheScreen();
});

test('a failed save is retried with the same answers', async () => {
  const app = await openReminderStep({ name: 'Sam' });
  app.database.failNextWrite();
  await app.pressButton('Get started');
  await app.pressButton('Retry');
  expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
});
