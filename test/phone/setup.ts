import { configure } from '@testing-library/react-native';

// On the fake clock, so a busy machine makes no difference.
configure({ asyncUtilTimeout: 20_000 });
