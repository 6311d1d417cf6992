import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/ApiClient';
import type { Profile } from '@/api/types';
import type { JsonStorage } from '@/storage/JsonStorage';
import type { UploadChannel, UploadQueue } from '@/sync/UploadQueue';

const PROFILE_KEY = 'profile';

interface ProfileState {
  /** Null until Onboarding is finished. */
  profile: Profile | null;
}

/** The member's profile. A change on this phone wins until the server has accepted it. */
export class ProfileRepository {
  readonly store = createStore<ProfileState>(() => ({ profile: null }));
  private readonly uploads: UploadChannel<Profile>;

  /** `signInProfile` is the profile as of sign-in, used until a newer one is stored. */
  constructor(
    private readonly storage: JsonStorage,
    private readonly api: ApiClient,
    uploadQueue: UploadQueue,
    private readonly signInProfile: Profile | null,
  ) {
    this.uploads = uploadQueue.defineKind('profile', (body: Profile) => api.put('/me', { body }));
  }

  async load(): Promise<void> {
    const profile = await this.storage.read<Profile>(PROFILE_KEY);
    this.store.setState({ profile: profile ?? this.signInProfile });
  }

  async save(profile: Profile): Promise<void> {
    await this.uploads.enqueue(PROFILE_KEY, profile);
    await this.storeProfile(profile);
  }

  async refresh(): Promise<void> {
    const stateBefore = this.store.getState();
    if (this.uploads.hasPending(PROFILE_KEY)) return;
    const { profile } = await this.api.get('/me');
    const isEdited = this.store.getState() !== stateBefore || this.uploads.hasPending(PROFILE_KEY);
    if (profile && !isEdited) await this.storeProfile(profile);
  }

  private async storeProfile(profile: Profile): Promise<void> {
    await this.storage.write(PROFILE_KEY, profile);
    this.store.setState({ profile });
  }
}
