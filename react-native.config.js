module.exports = {
  dependencies: {
    // The library is for watchOS only, and its Android stub does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
