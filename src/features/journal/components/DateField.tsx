import { Column, FieldError, Row, Text } from '../../../components/ui';
import { useDevice } from '../../../device/deviceContext';
import type { LocalDate } from '../../../types/time';

const LABEL = 'When was it?';

interface DateFieldProps {
  value: LocalDate;
  maximumDate: LocalDate;
  error: string | undefined;
  onChange(date: LocalDate): void;
}

export function DateField({ value, maximumDate, error, onChange }: DateFieldProps) {
  const { DateTimeInput } = useDevice();
  return (
    <Column gap="xs">
      <Row justify="space-between" canWrap>
        <Text aria-hidden variant="label">
          {LABEL}
        </Text>
        <DateTimeInput
          mode="date"
          label={LABEL}
          value={value}
          maximumDate={maximumDate}
          onChange={onChange}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
