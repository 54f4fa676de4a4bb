import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_CLEARANCE } from '@/constants/layout';

/** The padding that lets a list's end scroll clear of the tab bar, the + and the undo bar. */
export const useClearance = () => useSafeAreaInsets().bottom + FLOATING_CLEARANCE;
