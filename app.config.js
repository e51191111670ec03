const path = require('node:path');

const withNoBackup = require('./scripts/with-no-backup');

const green = '#15803d';

/** What iOS shows when it asks. "Save Image" in the share sheet needs the last one. */
const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Branchline uses the camera for photos in messages, tickets and posts.',
    NSPhotoLibraryUsageDescription:
      'Branchline attaches the photos that you choose to messages, tickets and posts.',
    NSPhotoLibraryAddUsageDescription: 'Branchline adds the images that you save to your photos.',
  },
  de: {
    NSCameraUsageDescription: 'Branchline nutzt die Kamera für Fotos in Nachrichten, Tickets und Beiträgen.',
    NSPhotoLibraryUsageDescription:
      'Branchline hängt die Fotos, die Sie auswählen, an Nachrichten, Tickets und Beiträge an.',
    NSPhotoLibraryAddUsageDescription: 'Branchline legt Bilder, die Sie sichern, in Ihren Fotos ab.',
  },
};

/** Asset paths are relative to the project that Expo runs, which is dev/ during development. */
module.exports = ({ projectRoot }) => {
  const asset = (name) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  return withNoBackup({
    name: 'Branchline',
    slug: 'branchline',
    scheme: 'branchline',
    version: require('./package.json').version,
    icon: asset('icon.png'),
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'app.branchline', supportsTablet: true, infoPlist: { ...permissionTexts.en } },
    locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
    android: {
      package: 'app.branchline',
      adaptiveIcon: { foregroundImage: asset('mark.png'), backgroundColor: green },
    },
    web: { output: 'single', favicon: asset('favicon.png'), themeColor: green },
    plugins: [
      ['expo-splash-screen', { image: asset('mark.png'), imageWidth: 200, backgroundColor: green }],
      ['expo-notifications', { icon: asset('notification.png'), color: green, defaultChannel: 'default' }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      ['expo-image-picker', { microphonePermission: false }],
      'expo-video',
      '@react-native-community/datetimepicker',
    ],
  });
};
