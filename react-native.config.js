import { existsSync } from "node:fs";

// Firebase's native code needs its config file, so a platform that has none does not link it.
const platforms = {
  ...(!existsSync("google-services.json") && { android: null }),
  ...(!existsSync("GoogleService-Info.plist") && { ios: null }),
};

export default {
  dependencies: { "@react-native-firebase/app": { platforms }, "@react-native-firebase/crashlytics": { platforms } },
};
