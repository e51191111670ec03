const path = require('node:path');

const green = '#15803d';

/** Asset paths are relative to the project that Expo runs, which is dev/ during development. */
module.exports = ({ projectRoot }) => {
  const asset = (name) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  return {
    name: 'Branchline',
    slug: 'branchline',
    scheme: 'branchline',
    version: require('./package.json').version,
    icon: asset('icon.png'),
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'app.branchline', supportsTablet: true },
    android: {
      package: 'app.branchline',
      // A backup would carry one person's offline copy to another device.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: asset('mark.png'), backgroundColor: green },
    },
    web: { output: 'single', favicon: asset('favicon.png'), themeColor: green },
    plugins: [
      ['expo-splash-screen', { image: asset('mark.png'), imageWidth: 200, backgroundColor: green }],
      ['expo-notifications', { icon: asset('notification.png'), color: green }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Branchline attaches the photos that you choose to messages, tickets and posts.',
          cameraPermission: 'Branchline uses the camera for photos in messages, tickets and posts.',
          microphonePermission: false,
        },
      ],
      'expo-video',
      '@react-native-community/datetimepicker',
    ],
  };
};
