// Stand-ins for native code: the mocks that the libraries ship, and Node's own UUIDs.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
// The router's test tools swap in this mock, whose shared values are bare objects.
jest.mock("react-native-reanimated/mock", () => {
  const mock = jest.requireActual("react-native-reanimated/mock");
  return { ...mock, makeMutable: mock.useSharedValue };
});
