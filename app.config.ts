import type { ExpoConfig } from "expo/config";

const { SERVER_URL, WEB_BASE_URL } = process.env;

const config: ExpoConfig = {
  name: "추모관",
  slug: "funeral-memorial",
  scheme: "funeral-memorial",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { bundler: "metro", output: "single", lang: "ko" },
  plugins: ["expo-router"],
  experiments: WEB_BASE_URL ? { baseUrl: WEB_BASE_URL } : {},
  extra: { serverUrl: SERVER_URL },
};

export default config;
