import { useMutation } from '@tanstack/react-query';
import { subDays } from 'date-fns/subDays';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PickerField } from '@/components/PickerField';
import { Screen } from '@/components/Screen';
import type { Option } from '@/components/SegmentedControl';
import { useGoBack } from '@/components/useGoBack';
import { useProfile } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatRelativeDay } from '@/units/dates';
import { parseWeightKg } from '@/units/parsing';

import { getDayStartMs, MAX_RANGE_DAYS } from './trend';
import { useSaveManualWeight } from './useSaveManualWeight';
import { type WeightDraft, WeightFields } from './WeightFields';

/** The days that the longest trend shows, as the number of days before today. */
function listDayOptions(todayMs: number): Option<number>[] {
  return Array.from({ length: MAX_RANGE_DAYS }, (_, daysAgo) => ({
    value: daysAgo,
    label: formatRelativeDay(subDays(todayMs, daysAgo), todayMs),
  }));
}

export function WeightEntryScreen(): ReactElement {
  const { clock } = useServices();
  const saveManualWeight = useSaveManualWeight();
  const { heightCm, weightUnit } = useProfile();
  const goBack = useGoBack();
  const todayMs = getDayStartMs(useCurrentTime());
  const [draft, setDraft] = useState<WeightDraft>({ unit: weightUnit, text: '', poundsText: '' });
  const [daysAgo, setDaysAgo] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const weight = parseWeightKg(draft.text, draft.unit, draft.poundsText);

  const saving = useMutation({
    mutationFn: (weightKg: number) => {
      const measuredAtMs = subDays(clock.getTimeMs(), daysAgo).getTime();
      return saveManualWeight({ weightKg, heightCm, measuredAtMs });
    },
    onSuccess: goBack,
  });

  function saveWeight(): void {
    setIsSubmitted(true);
    if (weight.value !== undefined) saving.mutate(weight.value);
  }

  return (
    <Screen
      title="Enter weight"
      backButton="close"
      footer={<Button label="Save" isLoading={saving.isPending} onPress={saveWeight} />}
    >
      <WeightFields
        label="Weight"
        draft={draft}
        error={isSubmitted ? weight.error : undefined}
        autoFocus
        onChange={setDraft}
      />
      <PickerField
        label="Date"
        options={listDayOptions(todayMs)}
        value={daysAgo}
        onChange={setDaysAgo}
      />
      {saving.isError && (
        <Banner
          variant="error"
          message="Your weight wasn’t saved. Free up some space on this phone and try again."
        />
      )}
    </Screen>
  );
}
