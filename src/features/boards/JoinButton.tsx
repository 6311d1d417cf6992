import { useMutation } from '@tanstack/react-query';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useAccount, useProfile } from '@/features/account/AccountContext';

/** Opts in, after saying what other members will see. */
export function JoinButton(): ReactElement {
  const account = useAccount();
  const profile = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const optIn = useMutation({
    mutationFn: () => account.profile.save({ ...profile, leaderboardOptIn: true }),
  });

  return (
    <>
      <Button size="small" label="Join" onPress={() => setIsSheetOpen(true)} />
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon={Trophy}
        iconTone="energy"
        title="Join the boards?"
        message={`Other members will see your totals and the name “${profile.displayName}”, and nothing else. You can leave at any time in Settings.`}
      >
        {optIn.isError && <Banner variant="error" message="We couldn’t save that. Try again." />}
        <Button
          label="Join the boards"
          isLoading={optIn.isPending}
          onPress={() => optIn.mutate()}
        />
        <Button variant="secondary" label="Not now" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
