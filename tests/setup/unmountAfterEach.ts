import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook waits before it unmounts, and a read that ends meanwhile updates the screen
// outside act(). Hooks run in order, so this file must load before the library's main entry.
afterEach(() => cleanupAsync());
