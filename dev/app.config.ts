import path from "node:path";

import { type ExpoConfig, getConfig } from "expo/config";

const { name, slug, version, scheme, orientation, userInterfaceStyle, ios } = getConfig(
  path.dirname(__dirname),
  { skipPlugins: true },
).exp;

/** App icons and plugins are omitted: native builds take them from the root config. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  ios,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: path.join(__dirname, "../assets/images/icon.png") },
};

export default config;
