import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#0F1115';
const PRIMARY_COLOR = '#06B6D4';
const APP_ID = 'app.sidelight.mobile';
const BACKGROUND_LOCATION_TEXT =
  'Sidelight keeps you on the live map for the people on your walk while your phone is locked. Sharing stops when the walk ends.';

const environment = process.env as Record<string, string | undefined>;
const iosGoogleMapsApiKey = environment.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = environment.GOOGLE_MAPS_ANDROID_API_KEY;
const buildNumber = environment.BUILD_NUMBER || '1';

if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error(`BUILD_NUMBER must be a positive integer, got ${buildNumber}`);

// Both platforms block cleartext traffic in a release build, which would otherwise fail only at its first request.
if (environment.NODE_ENV === 'production' && !environment.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got ${environment.EXPO_PUBLIC_API_URL}`,
  );
}

const config: ExpoConfig = {
  name: 'Sidelight',
  slug: 'sidelight',
  scheme: 'sidelight',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Sidelight saves a milestone card to your photos when you choose Save Image.',
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The cache holds other people's messages and names, which do not belong in a cloud backup.
    allowBackup: false,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    // expo-task-manager schedules persisted jobs, which need this permission, but does not declare it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // The system's photo picker and calendar editor work without these.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasGoogleMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) } },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo-mark.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sidelight uses your location to find walks near you and, when you turn on sharing, to show you on your walk’s live map.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        // expo-location links Core Motion, and App Store Connect rejects such an upload without this text.
        motionUsagePermission: 'Sidelight doesn’t read your motion or fitness activity, and never asks for it.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sidelight uses the photos you choose for walk albums, walk covers and your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: 'Sidelight adds a walk to your calendar when you ask it to.', remindersPermission: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PRIMARY_COLOR,
        mode: environment.APNS_ENVIRONMENT || 'development',
      },
    ],
    // The app's text is English, so its layout is not mirrored on a phone with a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
