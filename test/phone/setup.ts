import { configure } from '@testing-library/react-native';

// The first screen of a run waits for Babel, and a busy machine is slow.
configure({ asyncUtilTimeout: 20_000 });
