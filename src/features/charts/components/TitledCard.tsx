import type { ReactNode } from 'react';

import { Card, Row, Text } from '../../../components/ui';
import { layoutStyles } from '../../../theme';

interface TitledCardProps {
  title: string;
  /** Shown opposite the title. */
  caption?: string;
  /** Shown opposite the title, for content other than text. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The card around a chart or a group of figures. */
export function TitledCard({ title, caption, trailing, children }: TitledCardProps) {
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Text role="heading" variant="heading" style={layoutStyles.shrink}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="softText" style={layoutStyles.shrink}>
            {caption}
          </Text>
        )}
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
