import { Text } from './Text';

/** The small capitalised heading of a card or section. */
export function Overline({ children }: { children: string }) {
  return (
    <Text role="heading" variant="overline" color="softText">
      {children}
    </Text>
  );
}
