import { AppText } from '../../../components/content/AppText';
import type { IconName } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { Button, type LabelledAction } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';

interface HomePromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  action: LabelledAction;
}

/** The empty state of a section on Home. */
export function HomePromptCard({ icon, title, message, action }: HomePromptCardProps) {
  return (
    <Card>
      <Row>
        <IconCircle icon={icon} tone="gradient" size="large" />
        <Column flex={1}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="muted">
            {message}
          </AppText>
        </Column>
      </Row>
      <Button icon="add" {...action} />
    </Card>
  );
}
