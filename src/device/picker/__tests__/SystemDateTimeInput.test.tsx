import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { mockIntlDefaults, mockPlatform } from '../../__tests__/mockPlatform';
import { SystemDateTimeInput } from '../SystemDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

function selectInstant(
  pickerProps: Parameters<typeof DateTimePicker>[0] | undefined,
  timestamp: string,
): void {
  const instant = new Date(timestamp);
  pickerProps?.onValueChange?.(
    { nativeEvent: { timestamp: instant.getTime(), utcOffset: 0 } },
    instant,
  );
}

async function openAndroidDialog(buttonName: string) {
  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe.each([
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('an Android date input in %s', (timeZone, utcOffset) => {
  beforeEach(async () => {
    mockPlatform('android');
    mockIntlDefaults({ timeZone });
    await render(
      <SystemDateTimeInput
        mode="date"
        label="Date"
        value="2027-01-07"
        maximumDate="2027-01-09"
        onChange={onChange}
      />,
    );
  });

  test('opens at local noon of the value and the maximum', async () => {
    expect(await openAndroidDialog('Date, 7 January 2027')).toMatchObject({
      mode: 'date',
      value: new Date(`2027-01-07T12:00${utcOffset}`),
      maximumDate: new Date(`2027-01-09T12:00${utcOffset}`),
    });
  });

  test('reports the picked local date', async () => {
    selectInstant(await openAndroidDialog('Date, 7 January 2027'), `2027-01-05T12:00${utcOffset}`);
    expect(onChange).toHaveBeenCalledWith('2027-01-05');
  });
});

describe('an iOS time input', () => {
  beforeEach(async () => {
    mockPlatform('ios');
    mockIntlDefaults({ timeZone: 'Africa/Cairo', locale: 'ar-EG' });
    await render(
      <SystemDateTimeInput mode="time" label="Time" value="02:30" onChange={onChange} />,
    );
  });

  test('renders a labelled compact picker in UTC', () => {
    expect(jest.mocked(DateTimePicker).mock.lastCall?.[0]).toMatchObject({
      accessibilityLabel: 'Time',
      display: 'compact',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T02:30Z'),
    });
  });

  test('reports the picked time with ASCII digits', () => {
    selectInstant(jest.mocked(DateTimePicker).mock.lastCall?.[0], '2000-01-01T09:00Z');
    expect(onChange).toHaveBeenCalledWith('09:00');
  });
});
