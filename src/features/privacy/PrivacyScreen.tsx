import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { listPrivacySections } from './privacySections';

/** Needs no account: Android opens it from Health Connect's permission screens. */
export function PrivacyScreen(): ReactElement {
  const { name } = useServices().healthStore;
  const auth = useAuth();
  const router = useRouter();

  /** After a cold start there is no previous screen, and Home needs a member with a profile. */
  function goBack(): void {
    const { account } = auth.store.getState();
    if (router.canGoBack()) router.back();
    else if (!account) router.replace('/sign-in');
    else router.replace(account.profile.store.getState().profile ? '/' : '/onboarding');
  }

  return (
    <Screen
      title="How we use your data"
      subtitle="Only to run Homestretch for you. There are no ads and no tracking, and nothing is sold."
      backButton="back"
      onBack={goBack}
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
