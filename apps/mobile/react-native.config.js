module.exports = {
  dependencies: {
    // On Android it would bring in Google's maps, which the app does not use.
    'react-native-maps': { platforms: { android: null } },
  },
};
