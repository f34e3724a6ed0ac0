import "react-native-gesture-handler/jestSetup";

// Node has these and the phone's engine, Hermes, can't be relied on to.
for (const name of ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames"]) delete Intl[name];
delete Array.prototype.toSorted;
delete String.prototype.toWellFormed;
delete String.prototype.isWellFormed;
delete Object.groupBy;
delete Map.groupBy;

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("expo-glass-effect", () => ({ GlassView: "GlassView", isLiquidGlassAvailable: () => false }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-image", () => ({
  Image: Object.assign((props) => require("react").createElement("Image", props), {
    clearDiskCache: jest.fn(async () => true),
  }),
}));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: jest.fn((uri) => require("./photo-library").manipulate(uri)) },
}));
jest.mock("@/platform/modal-turn", () => ({ holdModals: jest.fn(), useModalTurn: () => true }));
jest.mock("expo-localization", () => {
  const getLocales = () => [{ languageTag: "ko-KR" }];
  return { getLocales, useLocales: getLocales };
});
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo/fetch", () => ({ fetch: jest.fn(() => new Promise(() => undefined)) }));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: () => undefined })),
}));

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => {
    const status = process.env.EXPO_OS === "android" ? "denied" : "undetermined";
    return { status, granted: false, canAskAgain: true };
  }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => undefined })),
}));

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock("expo-video", () => {
  const player = {
    status: "readyToPlay",
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: () => undefined }),
  };
  return { VideoView: "VideoView", useVideoPlayer: () => player };
});

jest.mock("expo-audio", () => {
  const player = { play: jest.fn(), pause: jest.fn(), replace: jest.fn() };
  return { setAudioModeAsync: jest.fn(), useAudioPlayer: () => player };
});

jest.mock("react-native-sortables", () => ({
  Grid: ({ data, renderItem }) =>
    data.map((item, index) => require("react").cloneElement(renderItem({ item, index }), { key: item.id })),
  Handle: ({ children }) => children,
}));

// Its import subclasses a native class, which jest-expo has no stand-in for.
jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn(async () => []) },
  ContactField: {},
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
