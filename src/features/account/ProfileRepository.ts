import pLimit from 'p-limit';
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

interface ProfileUpload {
  profile: Profile;
  changedFields: (keyof Profile)[];
}

/**
 * The member's profile. A change on this phone wins until the server has accepted it, but only in
 * the fields that were changed: the others can be older than another phone's edits.
 */
export class ProfileRepository {
  readonly store = createStore<ProfileState>(() => ({ profile: null }));
  private readonly uploads: UploadChannel<ProfileUpload>;
  private readonly runExclusively = pLimit(1);

  /** `signInProfile` is the profile as of sign-in, used until a newer one is stored. */
  constructor(
    private readonly storage: JsonStorage,
    private readonly api: ApiClient,
    uploadQueue: UploadQueue,
    private readonly signInProfile: Profile | null,
  ) {
    this.uploads = uploadQueue.defineKind('profile', (upload: ProfileUpload) =>
      this.sendUpload(upload),
    );
  }

  /** A pending upload is stored first, so it is the newest state after a kill during `save`. */
  async load(): Promise<void> {
    const profile =
      this.getPendingUpload()?.profile ?? (await this.storage.read<Profile>(PROFILE_KEY));
    this.store.setState({ profile: profile ?? this.signInProfile });
  }

  save(profile: Profile): Promise<void> {
    return this.runExclusively(async () => {
      const previousProfile = this.store.getState().profile;
      const pendingFields = this.getPendingUpload()?.changedFields ?? [];
      const changedFields = (Object.keys(profile) as (keyof Profile)[]).filter(
        (field) => profile[field] !== previousProfile?.[field] || pendingFields.includes(field),
      );
      await this.uploads.enqueue(PROFILE_KEY, { profile, changedFields });
      await this.storeProfile(profile);
    });
  }

  async refresh(): Promise<void> {
    const stateBefore = this.store.getState();
    if (this.getPendingUpload()) return;
    const { profile } = await this.api.get('/me');
    await this.runExclusively(async () => {
      if (profile && this.store.getState() === stateBefore) await this.storeProfile(profile);
    });
  }

  private getPendingUpload(): ProfileUpload | undefined {
    return this.uploads.listPending()[0]?.payload;
  }

  private async sendUpload({ profile, changedFields }: ProfileUpload): Promise<void> {
    const serverProfile = (await this.api.get('/me')).profile ?? profile;
    const changes = Object.fromEntries(changedFields.map((field) => [field, profile[field]]));
    await this.api.put('/me', { body: { ...serverProfile, ...changes } });
  }

  private async storeProfile(profile: Profile): Promise<void> {
    await this.storage.write(PROFILE_KEY, profile);
    this.store.setState({ profile });
  }
}
