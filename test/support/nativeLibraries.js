// The makers' own Jest mocks for libraries that need a native runtime.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => {
  const mock = require('@gorhom/bottom-sheet/mock');
  // The real sheet reports that it has closed; the mock alone does not.
  class BottomSheet extends mock.default {
    forceClose() {
      this.props.onClose();
    }
  }
  return { ...mock, __esModule: true, default: BottomSheet };
});

// FlashList's own set-up file names an export that it lacks, so only its sizes are repeated here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(64),
  };
});

// With Buffer in sight, the decoder takes Expo's TextDecoder for Node's. A phone has no Buffer.
const NodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = NodeBuffer;
