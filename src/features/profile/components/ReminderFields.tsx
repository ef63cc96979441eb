import { Button, Column, Notice, Row, SwitchRow, Text, useSubmit } from '../../../components/ui';
import { useDevice } from '../../../device/deviceContext';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { requestReminderPermission, type Reminder } from '../../../store/thunks/reminder';
import type { LocalTime } from '../../../types/time';

export const DEFAULT_REMINDER_TIME: LocalTime = '09:00';

interface ReminderFieldsProps extends Reminder {
  /** `isEnabled` only becomes true once notification permission is granted. */
  onChange(reminder: Reminder): void;
}

export function ReminderFields({ isEnabled, time, onChange }: ReminderFieldsProps) {
  const dispatch = useStoreDispatch();
  const { DateTimeInput, openSystemSettings } = useDevice();
  const isBlocked = useStoreSelector((state) => state.capabilities.isReminderBlocked);

  const toggleReminder = useSubmit(async (shouldEnable: boolean) => {
    if (shouldEnable && !(await dispatch(requestReminderPermission()))) return;
    onChange({ isEnabled: shouldEnable, time });
  }, "Couldn't turn the reminder on.");
  const openSettings = useSubmit(openSystemSettings, "Couldn't open your phone's settings.");

  return (
    <Column gap="smd">
      <SwitchRow
        label="Daily reminder"
        description="One quiet notification a day"
        isOn={isEnabled}
        onChange={toggleReminder}
      />
      {isEnabled && (
        <Row justify="space-between" canWrap>
          <Text variant="message">Remind me around</Text>
          <DateTimeInput
            mode="time"
            label="Reminder time"
            value={time}
            onChange={(newTime) => onChange({ isEnabled, time: newTime })}
          />
        </Row>
      )}
      {isBlocked && (
        <Notice
          isAnnounced
          tone="okay"
          icon="notifications-off"
          title="Notifications are off for Thaw"
          message="The reminder stays off until you allow notifications in your phone's settings."
        >
          <Button variant="text" isCompact label="Open phone settings" onPress={openSettings} />
        </Notice>
      )}
    </Column>
  );
}
