import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface IntroCardProps {
  picture: ReactElement;
  title: string;
  subtitle?: string;
  text: string;
  isDanger?: boolean;
  children?: ReactNode;
}

export function IntroCard({
  picture,
  title,
  subtitle,
  text,
  isDanger,
  children,
}: IntroCardProps): ReactElement {
  return (
    <Card isPadded {...(isDanger ? { borderTone: 'danger' } : { hero: 'teal' })}>
      <Column gap="md">
        <Row gap="md">
          {picture}
          <Column fill>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="footnote">{subtitle}</Text>}
          </Column>
        </Row>
        <Text color="textSecondary">{text}</Text>
        {children}
      </Column>
    </Card>
  );
}
