import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';

import { listPrivacySections } from './privacySections';

/** Needs no account: Android opens it from Health Connect's permission screens. */
export function PrivacyScreen(): ReactElement {
  const { name } = useServices().healthStore;
  return (
    <Screen
      title="How we use your data"
      subtitle="Only to run Homestretch for you. There are no ads and no tracking, and nothing is sold."
      backButton="back"
    >
      {listPrivacySections(name).map(({ title, icon, paragraphs }) => (
        <Card key={title}>
          <Row>
            <IconBadge icon={icon} />
            <Column flex={1}>
              <Text role="heading" variant="subheading">
                {title}
              </Text>
            </Column>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
