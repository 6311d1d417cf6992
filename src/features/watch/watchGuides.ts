import type { WatchStatus } from '@/services/watchGateway';

export interface WatchGuide {
  title: string;
  message: string;
  stepsTitle: string;
  steps: { title: string; detail: string }[];
  /** The label of the button that scans for a watch which broadcasts heart rate. */
  scanLabel?: string;
}

const INSTALL_STEP = {
  title: 'Install Homestretch',
  detail: 'In My Watch, scroll to Available Apps and tap Install beside Homestretch.',
};

const ALLOW_STEP = {
  title: 'Open it on your wrist',
  detail: 'Allow Health access when it asks, so it can measure your heart rate.',
};

export const WATCH_GUIDES: Record<WatchStatus, WatchGuide> = {
  notPaired: {
    title: 'No Apple Watch yet',
    message: 'Start workouts from your wrist and add your heart rate to every one.',
    stepsTitle: 'Set it up',
    steps: [
      {
        title: 'Pair your watch',
        detail: 'Open the Watch app on this iPhone and follow its steps.',
      },
      INSTALL_STEP,
      ALLOW_STEP,
    ],
    scanLabel: 'Pair another kind of watch',
  },
  appNotInstalled: {
    title: 'Add Homestretch to your watch',
    message: 'Your Apple Watch is paired. It just needs the app.',
    stepsTitle: 'Set it up',
    steps: [
      { title: 'Open the Watch app', detail: 'It’s on this iPhone.' },
      INSTALL_STEP,
      ALLOW_STEP,
    ],
  },
  connected: {
    title: 'Your Apple Watch is ready',
    message: 'Keep this iPhone nearby. It connects to your equipment and saves the workout.',
    stepsTitle: 'How it works',
    steps: [
      ALLOW_STEP,
      {
        title: 'Start on either one',
        detail: 'Pick your equipment on the watch, or start here and the watch follows.',
      },
      {
        title: 'Train',
        detail: 'Your watch adds your heart rate. If you wear a chest strap, the strap is used.',
      },
      { title: 'Pause or end', detail: 'Swipe right on the watch for the controls.' },
    ],
  },
  unsupported: {
    title: 'Add your heart rate',
    message: 'Many sports watches can broadcast your heart rate to Homestretch over Bluetooth.',
    stepsTitle: 'Set it up',
    steps: [
      {
        title: 'Turn on broadcasting',
        detail: 'In your watch’s heart rate settings, look for Broadcast or Share heart rate.',
      },
      { title: 'Find your watch', detail: 'It’s listed under Heart rate monitors. Tap to pair.' },
      {
        title: 'Broadcast when you train',
        detail: 'Homestretch connects by itself at the start of each workout.',
      },
    ],
    scanLabel: 'Find my watch',
  },
};
