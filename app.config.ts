import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

/** Permissions that Expo's project template and modules declare, and that the app does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const RELEASE_VARIANT = {
  name: "Tallyword",
  identifier: "com.tallyword.app",
  scheme: "tallyword",
  blockedPermissions: [...UNUSED_PERMISSIONS, "android.permission.INTERNET"],
};

/** Installs beside the release variant, and keeps INTERNET to reach the dev server. */
const DEBUG_VARIANT = {
  name: "Tallyword Debug",
  identifier: "com.tallyword.app.debug",
  scheme: "tallyword-debug",
  blockedPermissions: UNUSED_PERMISSIONS,
};

const variant = process.env.APP_VARIANT === "debug" ? DEBUG_VARIANT : RELEASE_VARIANT;

const config: ExpoConfig = {
  name: variant.name,
  slug: "tallyword",
  version,
  scheme: variant.scheme,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: variant.identifier,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: variant.identifier,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: variant.blockedPermissions,
    adaptiveIcon: {
      foregroundImage: "./assets/images/android-icon-foreground.png",
      backgroundImage: "./assets/images/android-icon-background.png",
      monochromeImage: "./assets/images/android-icon-monochrome.png",
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-audio",
      // The defaults add the microphone permission and an audio background mode.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-splash-screen",
      {
        imageWidth: 176,
        image: "./assets/images/splash-light.png",
        backgroundColor: "#ECE6D8",
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: "#19140E" },
      },
    ],
  ],
};

export default config;
