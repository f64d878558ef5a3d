type ManifestElement = { $: Record<string, string> };

/** A subset of `_internal.modResults` in the output of `expo config --type introspect`. */
export type NativeConfig = {
  android: { manifest: { manifest: AndroidManifest } };
  ios: { infoPlist: Record<string, unknown> };
};

type AndroidManifest = { "uses-permission": ManifestElement[]; application: ManifestElement[] };

/** Granted at install time, without a prompt. */
const ALLOWED_PERMISSIONS = [
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.VIBRATE",
];

/**
 * Introspection omits the libraries' manifests, which Gradle merges later. Expo's libraries declare
 * these permissions, so the app's manifest must remove each one explicitly.
 */
const LIBRARY_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** Returns one message for each privacy rule that `config` violates. */
export function findPrivacyViolations(config: NativeConfig): string[] {
  const { manifest } = config.android.manifest;
  return [
    ...findPermissionViolations(manifest["uses-permission"]),
    ...findBackupViolations(manifest.application[0]),
    ...findInfoPlistViolations(config.ios.infoPlist),
  ];
}

function findPermissionViolations(permissions: ManifestElement[]): string[] {
  const removedNames = permissions.filter(isRemoved).map(getName);
  const requestedNames = permissions.filter((permission) => !isRemoved(permission)).map(getName);
  return [
    ...requestedNames
      .filter((name) => !ALLOWED_PERMISSIONS.includes(name))
      .map((name) => `AndroidManifest.xml must not request ${name}`),
    ...LIBRARY_PERMISSIONS.filter((name) => !removedNames.includes(name)).map(
      (name) => `AndroidManifest.xml must remove ${name}`,
    ),
  ];
}

function findBackupViolations(application: ManifestElement): string[] {
  const isBackupDisabled = application.$["android:allowBackup"] === "false";
  return isBackupDisabled ? [] : ["AndroidManifest.xml must set android:allowBackup to false"];
}

function findInfoPlistViolations(infoPlist: Record<string, unknown>): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.includes("UsageDescription") || key === "UIBackgroundModes")
    .map((key) => `Info.plist must not contain ${key}`);
}

function isRemoved(element: ManifestElement): boolean {
  return element.$["tools:node"] === "remove";
}

function getName(element: ManifestElement): string {
  return element.$["android:name"];
}
