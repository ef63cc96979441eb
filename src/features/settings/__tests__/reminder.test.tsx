import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { renderSettings } from '../../../../test/actions/renderSettings';

const WITH_REMINDER = {
  data: { profile: buildProfile({ reminderEnabled: true, reminderTime: '22:00' }) },
};
const BLOCKED_NOTE = 'Notifications are off for Thaw';

const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });
const getTimeInput = () => screen.getByLabelText('Reminder time');
const toggleReminder = (app) => app.pressRole('switch', 'Daily reminder');

async function changeTime(app, time) {
  await fireEvent.changeText(getTimeInput(), time);
  await app.advanceTime();
}

test('switching it on asks for permission and schedules the default time', async () => {
  const app = await renderSettings();
  app.device.reminders.requirePrompt();
  await toggleReminder(app);
  expect(app.device.reminders.scheduledTime).toBe('09:00');
});

test('switching it off cancels it', async () => {
  const app = await renderSettings(WITH_REMINDER);
  await toggleReminder(app);
  expect(app.device.reminders.scheduledTime).toBeNull();
});

test('the time is remembered while it is off', async () => {
  const app = await renderSettings(WITH_REMINDER);
  await toggleReminder(app);
  await toggleReminder(app);
  expect(app.device.reminders.scheduledTime).toBe('22:00');
});

test('the last of several overlapping time changes is scheduled', async () => {
  const app = await renderSettings(WITH_REMINDER);
  await act(async () => {
    for (const time of ['21:00', '20:00', '19:45']) getTimeInput().props.onChangeText(time);
  });
  await app.advanceTime();
  expect(app.device.reminders.scheduledTime).toBe('19:45');
  expect(getTimeInput()).toHaveDisplayValue('19:45');
});

test('refused permission leaves the switch off, with a note', async () => {
  const app = await renderSettings();
  app.device.reminders.setPermission(false);
  await toggleReminder(app);
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(BLOCKED_NOTE)).toBeOnTheScreen();
});

test('the note disappears on returning with permission granted', async () => {
  const app = await renderSettings();
  app.device.reminders.setPermission(false);
  await toggleReminder(app);
  app.device.reminders.setPermission(true);
  await app.setAppState('active');
  expect(screen.queryByText(BLOCKED_NOTE)).toBeNull();
});

test('permission revoked in the background switches it off, with a note', async () => {
  const app = await renderSettings(WITH_REMINDER);
  app.device.reminders.setPermission(false);
  await app.setAppState('active');
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(BLOCKED_NOTE)).toBeOnTheScreen();
  expect(app.device.reminders.scheduledTime).toBeNull();
});

test('a failed schedule leaves the switch off until the retry', async () => {
  const app = await renderSettings();
  app.device.reminders.failNextSchedule();
  await toggleReminder(app);
  expect(getSwitch()).not.toBeChecked();
  await app.pressButton('Retry');
  expect(getSwitch()).toBeChecked();
  expect(app.device.reminders.scheduledTime).toBe('09:00');
});

test('a failed write keeps the old time until the retry', async () => {
  const app = await renderSettings(WITH_REMINDER);
  app.database.failNextWrite();
  await changeTime(app, '07:15');
  expect(getTimeInput()).toHaveDisplayValue('22:00');
  expect(app.device.reminders.scheduledTime).toBe('22:00');
  await app.pressButton('Retry');
  expect(app.device.reminders.scheduledTime).toBe('07:15');
});

test('opening Settings reports a reminder that cannot be scheduled', async () => {
  const app = await renderApp(WITH_REMINDER);
  app.device.reminders.failNextSchedule();
  await app.pressButton('Settings');
  expect(screen.getByText("Your phone couldn't update the reminder.")).toBeOnTheScreen();
});

test('reopening in another zone schedules one reminder at the same local time', async () => {
  const app = await renderApp(WITH_REMINDER);
  await app.setAppState('background');
  app.device.clock.setTime('2027-01-09T09:00', 'Asia/Tokyo');
  app.device.reminders.requests = [];
  await app.setAppState('active');
  expect(app.device.reminders.requests).toEqual([{ type: 'schedule', time: '22:00' }]);
});
