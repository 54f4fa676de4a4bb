import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { prepareToHoldScrolling } from '@/components/holdScrolling';
import { deviceServices } from '@/services/device';
import { createAppStore } from '@/store/createStore';
import { App } from './App';
import { useAppFonts } from './useAppFonts';

void preventAutoHideAsync();
prepareToHoldScrolling();
// The data starts loading before React's first render.
const store = createAppStore(deviceServices());

export function Root() {
  return useAppFonts() ? <App store={store} onFirstScreen={hideAsync} /> : null;
}
