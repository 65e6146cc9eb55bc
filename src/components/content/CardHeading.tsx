import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface CardHeadingProps {
  icon: IconName;
  tone?: Tone | 'gradient';
  title: string;
  subtitle?: string;
  /** "large" suits the card that summarises a screen. */
  size?: 'medium' | 'large';
  /** Shown under the subtitle. */
  children?: ReactNode;
}

/** The first row of a card: an icon, a title and a caption. */
export function CardHeading({
  icon,
  tone,
  title,
  subtitle,
  size = 'medium',
  children,
}: CardHeadingProps) {
  return (
    <Row>
      <IconCircle icon={icon} tone={tone} size={size} />
      <Column flex={1}>
        <AppText variant={size === 'large' ? 'heading' : 'subheading'}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
    </Row>
  );
}
