import { existsSync } from "node:fs";
import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins.js";

const { SERVER_URL, WEB_BASE_URL, APP_ID = "kr.funeralmemorial.app" } = process.env;

const NAME = "추모관";
const PAPER = "#F5F2F3";
const PHOTOS_REASON = "영정 사진과 추모 영상에 넣을 사진, 동영상을 고르기 위해 사진 보관함을 사용합니다.";
const CONTACTS_REASON =
  "부고와 감사 인사를 받을 분을 고르기 위해 연락처를 사용합니다. 고르신 분의 이름과 번호만 전송됩니다.";
// Without it, iOS's share sheet can't save a film or a card to Photos.
const SAVING_REASON = "추모 영상과 부고 카드를 사진 보관함에 저장합니다.";
const NETWORK_REASON = "같은 네트워크에 있는 장례식장 서버에 연결합니다.";

const plainHost = SERVER_URL?.startsWith("http:") ? new URL(SERVER_URL).hostname : undefined;

// The libraries ask for these, and nothing here uses them.
const UNUSED_PERMISSIONS = [
  "WRITE_CONTACTS",
  "SYSTEM_ALERT_WINDOW",
  "RECORD_AUDIO",
  "CAMERA",
  "ACCESS_WIFI_STATE",
  "RECEIVE_BOOT_COMPLETED",
];

const ifPresent = (file: string) => (existsSync(file) ? file : undefined);
const firebaseFiles = { ios: ifPresent("./GoogleService-Info.plist"), android: ifPresent("./google-services.json") };
const crashlytics = Object.entries(firebaseFiles).flatMap(([platform, file]) => (file ? [platform] : []));

const config: ExpoConfig = {
  name: NAME,
  slug: "funeral-memorial",
  scheme: "funeral-memorial",
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: PAPER,
  icon: "./assets/icon/icon.png",
  locales: {
    ko: {
      ios: {
        CFBundleDisplayName: NAME,
        NSPhotoLibraryUsageDescription: PHOTOS_REASON,
        NSPhotoLibraryAddUsageDescription: SAVING_REASON,
        NSContactsUsageDescription: CONTACTS_REASON,
        NSLocalNetworkUsageDescription: NETWORK_REASON,
      },
      android: { app_name: NAME },
    },
    en: {
      ios: {
        CFBundleDisplayName: "Memorial Hall",
        NSLocalNetworkUsageDescription: "Connects to the funeral home's server on this network.",
        NSPhotoLibraryUsageDescription: "Choose the portrait, and photos and videos for the memorial video.",
        NSPhotoLibraryAddUsageDescription: "Save the memorial video and the notice's card to your photos.",
        NSContactsUsageDescription:
          "Choose who gets the notice and your thanks. Only their names and numbers are sent.",
      },
      android: { app_name: "Memorial Hall" },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: {
      CFBundleDevelopmentRegion: "ko",
      NSLocalNetworkUsageDescription: NETWORK_REASON,
      NSPhotoLibraryAddUsageDescription: SAVING_REASON,
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        ...(plainHost && { NSExceptionDomains: { [plainHost]: { NSExceptionAllowsInsecureHTTPLoads: true } } }),
      },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: "./assets/icon/mark.png",
      monochromeImage: "./assets/icon/mark.png",
      backgroundColor: PAPER,
    },
    // The cache holds guests' names and numbers.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: "metro", output: "single", lang: "ko", favicon: "./assets/icon/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/icon/mark.png", imageWidth: 220, backgroundColor: PAPER }],
    ["expo-localization", { supportedLocales: ["ko", "en"] }],
    ["expo-image-picker", { photosPermission: PHOTOS_REASON, cameraPermission: false, microphonePermission: false }],
    ["expo-contacts", { contactsPermission: CONTACTS_REASON }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/icon/notification.png", color: "#26222E" }],
    [
      "expo-build-properties",
      {
        ios: firebaseFiles.ios ? { useFrameworks: "dynamic" } : {},
        android: plainHost ? { usesCleartextTraffic: true } : {},
      },
    ],
    ...(crashlytics.length > 0 ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
  ],
  experiments: WEB_BASE_URL ? { baseUrl: WEB_BASE_URL } : {},
  extra: { serverUrl: SERVER_URL, crashlytics },
};

// Notifications are local, and a free Apple account can't sign an app that claims remote ones.
export default withEntitlementsPlist(config, (step) => {
  delete step.modResults["aps-environment"];
  return step;
});
