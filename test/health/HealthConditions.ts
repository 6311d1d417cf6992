import { createStore } from 'zustand/vanilla';

import type { HealthAccess, HealthDataType } from '@/services/healthStore';

export type HealthFault = 'busy' | 'failed';

export interface HealthConditionsState {
  availability: HealthAccess['availability'];
  grantedTypes: HealthDataType[];
  /** Types that the member leaves off in the permission dialog. */
  refusedTypes: HealthDataType[];
  requestCount: number;
  /** The phone is locked, or the store is rate limited. */
  isBusy: boolean;
  /** Number of upcoming writes or deletions that fail. */
  failureCount: number;
}

/** The state of the phone and the member's choices, shared by the fake and the library doubles. */
export class HealthConditions {
  readonly store = createStore<HealthConditionsState>(() => ({
    availability: 'available',
    grantedTypes: [],
    refusedTypes: [],
    requestCount: 0,
    isBusy: false,
    failureCount: 0,
  }));

  /** Runs before and after every mutation. A promise that never settles simulates a kill. */
  injectFault: () => Promise<HealthFault | null> = async () => null;

  get state(): HealthConditionsState {
    return this.store.getState();
  }

  update(changes: Partial<HealthConditionsState>): void {
    this.store.setState(changes);
  }

  isGranted(type: HealthDataType): boolean {
    return this.state.grantedTypes.includes(type);
  }

  answerDialog(requestedTypes: readonly HealthDataType[]): void {
    const { grantedTypes, refusedTypes, requestCount } = this.state;
    const acceptedTypes = requestedTypes.filter((type) => !refusedTypes.includes(type));
    this.update({
      grantedTypes: [...new Set([...grantedTypes, ...acceptedTypes])],
      requestCount: requestCount + 1,
    });
  }

  async runMutation(mutate: () => void, createError: (fault: HealthFault) => Error): Promise<void> {
    const faultBefore = this.takeConfiguredFault() ?? (await this.injectFault());
    if (faultBefore) throw createError(faultBefore);
    mutate();
    const faultAfter = await this.injectFault();
    if (faultAfter) throw createError(faultAfter);
  }

  private takeConfiguredFault(): HealthFault | null {
    const { isBusy, failureCount } = this.state;
    if (isBusy) return 'busy';
    if (failureCount === 0) return null;
    this.update({ failureCount: failureCount - 1 });
    return 'failed';
  }
}
