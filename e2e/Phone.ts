import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { getAdapter } from 'axios';

import { ApiClient } from '@/api/ApiClient';
import type { AuthResult, Profile } from '@/api/types';
import { CredentialStorage } from '@/features/account/CredentialStorage';

import { DEV_SETTINGS_KEY, type DevSettings } from '../dev/devSettings';
import { requestTestLogin } from '../dev/testLogins';
import { createProfile } from '../test/factories';
import { FakeSecureStorage } from '../test/FakeSecureStorage';
import { MemoryStorage } from '../test/MemoryStorage';

/** An iPhone's status bar and home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface Member extends AuthResult {
  /** The real API, called as this member. */
  api: ApiClient;
}

interface LaunchOptions {
  url?: string;
  /** Defaults to a new member with a profile. Null launches signed out. */
  member?: Member | null;
  /** The phone's clock at launch. Defaults to the real time. */
  time?: Date;
}

export function getApiBaseUrl(): string {
  return String(process.env.E2E_API_URL);
}

export function createEmail(): string {
  return `${randomUUID()}@homestretch.test`;
}

/** Signs in to the real API. With no `email` the member is new; a null `profile` is not onboarded. */
export async function createMember(
  options: { email?: string; profile?: Partial<Profile> | null } = {},
): Promise<Member> {
  const { email = createEmail(), profile = options.email ? null : {} } = options;
  const apiBaseUrl = getApiBaseUrl();
  const result = await requestTestLogin(
    apiBaseUrl,
    email,
    profile ? createProfile(profile) : undefined,
  );
  const api = new ApiClient(
    { apiBaseUrl, httpAdapter: getAdapter('http') },
    { token: result.token, onUnauthorized: () => undefined },
  );
  return { ...result, api };
}

/** The dev entry in one page. Other stand-ins are driven through `globalThis.devServices`. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Opens the app for the first time on this phone. */
  async launch({ url = '/', member, time }: LaunchOptions = {}): Promise<void> {
    const storage = new MemoryStorage();
    const settings: DevSettings = {
      apiBaseUrl: getApiBaseUrl(),
      clockOffsetMs: time ? time.getTime() - Date.now() : 0,
    };
    storage.values.set(DEV_SETTINGS_KEY, JSON.stringify(settings));
    if (member !== null) {
      const secureStorage = new FakeSecureStorage(storage);
      await new CredentialStorage({ storage, secureStorage }).write(
        member ?? (await createMember()),
      );
    }
    await this.page.addInitScript(
      (entries) => {
        if (localStorage.length > 0) return;
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      [...storage.values],
    );
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.relaunch(url);
  }

  /** Kills the app and opens it again, with its storage intact. */
  async relaunch(url = '/'): Promise<void> {
    await this.page.goto(`${process.env.E2E_WEB_URL}${url}`);
    await this.page.waitForFunction(() => globalThis.devServices !== undefined);
  }

  async openTab(name: 'Home' | 'Train' | 'Progress' | 'Boards' | 'Devices'): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Lets time pass, second by second. */
  async fastForward(durationSec: number): Promise<void> {
    await this.page.evaluate(
      (ms) => globalThis.devServices.clock.fastForward(ms),
      durationSec * 1_000,
    );
  }

  /** Moves the clock at once, as if the app had been suspended. */
  async jump(durationSec: number): Promise<void> {
    await this.page.evaluate((ms) => globalThis.devServices.clock.jump(ms), durationSec * 1_000);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate((value) => globalThis.devServices.network.setOnline(value), isOnline);
  }
}
