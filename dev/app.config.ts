import type { ExpoConfig } from 'expo/config';

/** The slug and scheme match the app's, so that its development build can open this entry. */
const config: ExpoConfig = {
  name: 'Homestretch',
  slug: 'homestretch',
  scheme: 'homestretch',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
