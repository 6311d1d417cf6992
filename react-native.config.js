module.exports = {
  dependencies: {
    // Only its Android foreground service is used. On iOS it would replace the notification delegate.
    'react-native-notify-kit': { platforms: { ios: null } },
    // The library is for watchOS only, and its Android stub does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
    // iOS offers Sign in with Apple only.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
