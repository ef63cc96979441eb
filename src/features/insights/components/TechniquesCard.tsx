import { Card, Row, Tag, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import type { TopTechnique } from '../../../rules/insights';

export function TechniquesCard({ techniques }: { techniques: TopTechnique[] }) {
  return (
    <Card overline="Most-used techniques">
      {techniques.length === 0 ? (
        <Text variant="caption" color="softText">
          Choose the techniques you used when you write a reflection, and they will show here.
        </Text>
      ) : (
        <Row canWrap>
          {techniques.map(({ lesson, useCount }) => (
            <Tag
              key={lesson.id}
              label={`${lesson.title} · ${useCount}`}
              accessibleName={`${lesson.title}, in ${formatCount(useCount, 'reflection')}`}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
