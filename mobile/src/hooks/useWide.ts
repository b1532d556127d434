import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

/** Whether there is room for the computer layout. */
export const useWide = (): boolean => useWindowDimensions().width >= sizes.wideFrom;
