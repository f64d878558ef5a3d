import path from "node:path";

import { type ExpoConfig, getConfig } from "expo/config";

const { name, slug, version, scheme, orientation, userInterfaceStyle, ios } = getConfig(
  path.dirname(__dirname),
  { skipPlugins: true },
).exp;

/** Icons and plugins are omitted: they apply only to native builds, which use the root config. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  ios,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};

export default config;
