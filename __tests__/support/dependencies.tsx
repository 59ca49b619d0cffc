import { View } from "react-native";

export const TOKENS = { accessToken: "access-1", refreshToken: "refresh-1" };

export function createTokenStorage(initialTokens = null) {
  let tokens = initialTokens;
  return {
    readTokens: jest.fn(async () => tokens),
    writeTokens: jest.fn(async (newTokens) => {
      tokens = newTokens;
    }),
    clearTokens: jest.fn(async () => {
      tokens = null;
    }),
  };
}

/** The map and the picker render as views that expose their props by test id. */
export function createDependencies(overrides = {}) {
  return {
    apiUrl: "https://api.huntdesk.example",
    appVersion: "1.2.3",
    tokenStorage: createTokenStorage(),
    cardReader: {
      start: jest.fn(async () => ({ outcome: "paid", paymentRef: "SLIP-1" })),
    },
    MapView: (props) => <View testID="map" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    requestLocationPermission: jest.fn(async () => false),
    triggerHaptic: jest.fn(),
    shareText: jest.fn(async () => {}),
    shareCsv: jest.fn(async () => {}),
    subscribeToLinks: jest.fn(() => () => {}),
    ...overrides,
  };
}
