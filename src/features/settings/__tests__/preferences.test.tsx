import { screen } from '@testing-library/react-native';

import { renderSettings } from '../../../../test/actions/renderSettings';

async function saveName(app, name) {
  await app.pressButton(/Name/);
  await app.fillInput('Name (optional)', name);
  await app.pressButton('Save');
}

describe('name', () => {
  test('is trimmed and survives a restart', async () => {
    const app = await renderSettings();
    await saveName(app, '  Zoë ');
    await app.restartApp();
    expect(screen.getByText('Good morning, Zoë')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const app = await renderSettings();
    await saveName(app, ' ');
    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });

  test('is refused at 31 characters', async () => {
    const app = await renderSettings();
    await saveName(app, 'a'.repeat(31));
    expect(screen.getByText("That's 1 character too long. The limit is 30.")).toBeOnTheScreen();
  });

  test('is kept after a failed save and stored by the retry', async () => {
    const app = await renderSettings();
    app.database.failNextWrite();
    await saveName(app, 'Noor');
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Noor');
    await app.pressButton('Retry');
    expect(screen.getByRole('button', { name: /Noor/ })).toBeOnTheScreen();
  });
});

describe('goal', () => {
  test('changes the lesson that Home suggests', async () => {
    const app = await renderSettings();
    await app.pressButton(/Goal/);
    await app.pressRole('radio', /New friends/);
    await app.pressButton('Go back');
    expect(screen.getByText('Making Friends · 1 of 5')).toBeOnTheScreen();
  });

  test('is stored by the retry of a failed save', async () => {
    const app = await renderSettings();
    await app.pressButton(/Goal/);
    app.database.failNextWrite();
    await app.pressRole('radio', /New friends/);
    await app.pressButton('Retry');
    expect(screen.getByRole('button', { name: /New friends/ })).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test('is applied after a restart', async () => {
    const app = await renderSettings();
    await app.pressRole('radio', 'Dark');
    await app.restartApp();
    expect(app.device.setSystemAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('changes only once the retry of a failed save succeeds', async () => {
    const app = await renderSettings();
    app.database.failNextWrite();
    await app.pressRole('radio', 'Dark');
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    await app.pressButton('Retry');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('haptics', () => {
  test('stop once switched off', async () => {
    const app = await renderSettings();
    await app.pressRole('switch', 'Haptics');
    await app.pressRole('radio', 'Dark');
    expect(app.device.haptics.playEffect).not.toHaveBeenCalled();
  });

  test('are demonstrated when switched on', async () => {
    const app = await renderSettings();
    await app.pressRole('switch', 'Haptics');
    await app.pressRole('switch', 'Haptics');
    expect(app.device.haptics.playEffect).toHaveBeenCalledTimes(1);
  });
});
