require("react-native-gesture-handler/jestSetup");
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => ({
    ...jest.requireActual("react-native-safe-area-context"),
    ...require("react-native-safe-area-context/jest/mock").default,
}));

// @shopify/flash-list/jestSetup in 2.0.2 sets `FlashList` to undefined, so only the measurements are mocked.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// NativeWind skips component registration when NODE_ENV is "test".
require("react-native-css-interop/dist/runtime/components");
require("react-native-css-interop/dist/runtime/native/styles").injectData(
    JSON.parse(require("node:fs").readFileSync(".expo/jest-styles.json", "utf8")),
);

require("@testing-library/react-native").configure({ asyncUtilTimeout: 60_000 });

// The worker updates the store at any time, not only inside act(), so React must not warn about such updates.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
