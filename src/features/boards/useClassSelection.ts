import { useState } from 'react';
import { useStore } from 'zustand';

import type { ClassLeaderboardSummary } from '@/api/types';
import { useAccount } from '@/features/account/AccountContext';

export interface ClassSelection {
  options: ClassLeaderboardSummary[];
  selected: ClassLeaderboardSummary;
  isSeason: boolean;
  boardId: string;
  selectClass(classId: string): void;
  setIsSeason(isSeason: boolean): void;
}

/** Defaults to the class that the member took last, else the first. Null without `options`. */
export function useClassSelection(options: ClassLeaderboardSummary[] = []): ClassSelection | null {
  const { workouts } = useAccount();
  const [chosenClassId, selectClass] = useState<string | null>(null);
  const [prefersSeason, setIsSeason] = useState(false);
  const findOption = (classId?: string | null): ClassLeaderboardSummary | undefined =>
    options.find((option) => option.classId === classId);
  const lastClassId = useStore(
    workouts.store,
    ({ items }) => items.find(({ classId }) => findOption(classId))?.classId,
  );

  const selected = findOption(chosenClassId) ?? findOption(lastClassId) ?? options[0];
  if (!selected) return null;
  const season = prefersSeason ? selected.season : null;
  const { boardId } = season ?? selected;
  return { options, selected, isSeason: season !== null, boardId, selectClass, setIsSeason };
}
