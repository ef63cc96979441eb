import { Card, Icon, Row, Text } from '../../../../components/ui';
import type { Scenario } from '../../../../content/types';
import { layoutStyles } from '../../../../theme';

export function ScenarioIntro({ scenario }: { scenario: Scenario }) {
  return (
    <Card overline="The situation">
      <Text>{scenario.situation}</Text>
      <Row accessible role="group" aria-label={`Your aim: ${scenario.aim}`} align="flex-start">
        <Icon name="flag" size={18} />
        <Text variant="label" color="brand" style={layoutStyles.fill}>
          {scenario.aim}
        </Text>
      </Row>
    </Card>
  );
}
