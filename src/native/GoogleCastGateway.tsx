import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CastButton,
  CastContext,
  MediaPlayerState,
  MediaStreamType,
  type CastChannel,
  type CastSession,
  type Device,
} from 'react-native-google-cast';

import type {
  CastDevice,
  CastGateway,
  CastPlayback,
  CastSessionEvent,
  CastVideo,
} from '@/services/castGateway';
import { CAST_NAMESPACE, type CastMessage } from '@/services/castMessage';
import type { Cancel } from '@/services/clock';

type SessionListener = (event: CastSessionEvent) => void;

function HiddenCastButton(): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" style={styles.hidden}>
      <CastButton style={StyleSheet.absoluteFill} />
    </View>
  );
}

function convertDevice({ deviceId, friendlyName }: Device): CastDevice {
  return { id: deviceId, name: friendlyName };
}

/** Leaves out speakers, and the duplicates that Android reports for a device with several routes. */
function listVideoDevices(devices: Device[]): CastDevice[] {
  const videoDevices = devices.filter(({ capabilities }) => capabilities.includes('VideoOut'));
  return [...new Map(videoDevices.map((device) => [device.deviceId, device])).values()].map(
    convertDevice,
  );
}

export class GoogleCastGateway implements CastGateway {
  readonly DiscoveryView = HiddenCastButton;
  private session: CastSession | null = null;
  private channel: CastChannel | null = null;

  constructor(readonly hasCustomReceiver: boolean) {}

  startDiscovery(listener: (devices: CastDevice[]) => void): Cancel {
    const discoveryManager = CastContext.getDiscoveryManager();
    const reportDevices = (devices: Device[]): void => listener(listVideoDevices(devices));
    const subscription = discoveryManager.onDevicesUpdated(reportDevices);
    // On iOS the first call asks for the local-network permission.
    void discoveryManager.startDiscovery();
    void discoveryManager.getDevices().then(reportDevices);
    return () => {
      subscription.remove();
      void discoveryManager.stopDiscovery();
    };
  }

  subscribeToSession(listener: SessionListener): Cancel {
    const sessionManager = CastContext.getSessionManager();
    const handleSession = (session: CastSession | null): void => {
      // The library resolves a missing session as null, and a starting one without an id.
      if (session?.id) void this.attachSession(session, listener);
    };
    const handleInterruption = (event: CastSessionEvent): void => {
      this.detachSession();
      listener(event);
    };
    const subscriptions = [
      sessionManager.onSessionStarted(handleSession),
      sessionManager.onSessionResumed(handleSession),
      sessionManager.onSessionStartFailed(() => handleInterruption({ type: 'startFailed' })),
      sessionManager.onSessionSuspended(() => handleInterruption({ type: 'suspended' })),
      sessionManager.onSessionEnded((_, error) =>
        handleInterruption({ type: 'ended', hasError: Boolean(error) }),
      ),
    ];
    void sessionManager.getCurrentCastSession().then(handleSession);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  async startSession(deviceId: string): Promise<void> {
    const hasStarted = await CastContext.getSessionManager().startSession(deviceId);
    if (!hasStarted) throw new Error(`No Cast session could start with deviceId ${deviceId}`);
  }

  endSession(): Promise<void> {
    this.detachSession();
    return CastContext.getSessionManager().endCurrentSession(true);
  }

  async sendMessage(message: CastMessage): Promise<void> {
    if (!this.channel) throw new Error(`No Cast channel is open for ${CAST_NAMESPACE}`);
    await this.channel.sendMessage(message);
  }

  async loadVideo({ url, title }: CastVideo, playback: CastPlayback): Promise<void> {
    await this.getSession().client.loadMedia({
      autoplay: playback.isPlaying,
      startTime: playback.positionSec,
      mediaInfo: {
        contentUrl: url,
        contentType: 'video/mp4',
        streamType: MediaStreamType.BUFFERED,
        metadata: { type: 'generic', title },
      },
    });
  }

  async getPlayback(): Promise<CastPlayback | null> {
    const { client } = this.getSession();
    const playerState = (await client.getMediaStatus())?.playerState;
    const isPlaying = playerState === MediaPlayerState.PLAYING;
    if (!isPlaying && playerState !== MediaPlayerState.PAUSED) return null;
    // The position in the media status is that of the receiver's last report.
    const positionSec = await client.getStreamPosition();
    return positionSec === null ? null : { positionSec, isPlaying };
  }

  async setPlayback({ positionSec, isPlaying }: CastPlayback): Promise<void> {
    const resumeState = isPlaying ? 'play' : 'pause';
    await this.getSession().client.seek({ position: positionSec, resumeState });
  }

  private getSession(): CastSession {
    if (!this.session) throw new Error('No Cast session is connected');
    return this.session;
  }

  private async attachSession(session: CastSession, listener: SessionListener): Promise<void> {
    this.detachSession();
    this.session = session;
    try {
      const device = await session.getCastDevice();
      if (this.session !== session) return;
      if (!device) throw new Error(`Cast session ${session.id} has no device`);
      if (this.hasCustomReceiver) this.channel = await session.addChannel(CAST_NAMESPACE);
      if (this.session === session) listener({ type: 'connected', device: convertDevice(device) });
    } catch {
      if (this.session === session) listener({ type: 'startFailed' });
    }
  }

  private detachSession(): void {
    // Android rejects the removal once the session has ended; the channel's listeners still go.
    this.channel?.remove().catch(() => undefined);
    this.channel = null;
    this.session = null;
  }
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
