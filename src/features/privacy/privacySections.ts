import Cloud from 'lucide-react-native/icons/cloud';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';

import type { IconComponent } from '@/components/Icon';

interface PrivacySection {
  title: string;
  icon: IconComponent;
  paragraphs: string[];
}

export function listPrivacySections(healthStoreName: string): PrivacySection[] {
  return [
    {
      title: healthStoreName,
      icon: HeartPulse,
      paragraphs: [
        'If you turn it on, we add your workouts with their distance, calories, heart rate, power and cadence, so they count in your other health apps. Weight and body fat have their own switch.',
        `The phone app never reads from ${healthStoreName}. Deleting a workout or weigh-in here also removes it there.`,
      ],
    },
    {
      title: 'On our server',
      icon: Cloud,
      paragraphs: [
        'Your account: your email address, your Apple or Google ID if you sign in with one, and your name, sex, birth year, height, goal and units.',
        'Your training: workouts with their time zone and second-by-second readings, heart rate included; weigh-ins and body measurements; your plans; and the names, models and Bluetooth IDs of your devices.',
        'A notification token, if your phone provides one. Your IP address is logged with requests and used to limit sign-in attempts. Sign-in codes go through our email provider.',
      ],
    },
    {
      title: 'On this phone',
      icon: Smartphone,
      paragraphs: [
        'A copy of your profile and history, so the app works offline. It stays when you sign out, and no other account can see it.',
        'Bluetooth is used only to reach your equipment. Older Android versions call that a location permission; we never collect your location.',
      ],
    },
    {
      title: 'What others see',
      icon: Users,
      paragraphs: [
        'Nothing, unless you join the boards. Then other members see your display name, rank and totals.',
        'Casting shows your workout on the TV you pick, and your watch shows it on your wrist and adds your heart rate. Sharing sends only what you choose.',
      ],
    },
    {
      title: 'You are in control',
      icon: ShieldCheck,
      paragraphs: [
        'In Settings you can export your data, leave the boards, turn sync off or delete your account.',
        `Deleting your account clears this phone at once and our server within 30 days. What was added to ${healthStoreName} stays until you delete it there.`,
      ],
    },
  ];
}
