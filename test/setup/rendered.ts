import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import './unit';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
