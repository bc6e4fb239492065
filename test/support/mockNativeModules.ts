// The only native module that react-native-maps requires at import time. Its components stay real.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ __esModule: true, default: {} }));
// expo-router/testing-library forces the Reanimated mock, which @gorhom/bottom-sheet cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// TinyBase's persister imports this listener. Tests pass their own connection to a real SQLite file.
jest.mock('expo-sqlite', () => ({ addDatabaseChangeListener: () => ({ remove() {} }) }));
