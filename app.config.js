import { colors } from './src/theme/tokens.js';

const applicationId = process.env.ARCBOOK_APPLICATION_ID || 'app.arcbook.coach';

const firebase = {
  apiKey: process.env.FIREBASE_API_KEY,
  authDomain: process.env.FIREBASE_AUTH_DOMAIN,
  projectId: process.env.FIREBASE_PROJECT_ID,
  appId: process.env.FIREBASE_APP_ID,
};

// Firebase serves mobile sign-in links from /__/auth/links on the project's Hosting domain.
const linkDomains = firebase.authDomain ? [firebase.authDomain] : [];

export default {
  name: 'Arcbook',
  slug: 'arcbook',
  scheme: 'arcbook',
  version: '1.0.2',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.navy,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkDomains.map((domain) => `applinks:${domain}`),
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.navy },
    // Expo's native template requests these by default, and Arcbook uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // A restored backup would copy the sign-in token and replay old outbox edits on another phone.
    allowBackup: false,
    intentFilters: linkDomains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/__/auth/links' }],
    })),
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: colors.navy },
  plugins: [
    // An app built with Xcode 27 stops at launch unless it uses UIKit scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: colors.navy },
    ],
  ],
  extra: { firebase },
};
