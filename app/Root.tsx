import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { deviceServices } from '@/services/device';
import { loadFonts } from '@/services/fonts';
import { createAppStore } from '@/store/createStore';
import { App } from './App';

// The data and the fonts start loading before React's first render.
void preventAutoHideAsync();
const store = createAppStore(deviceServices());
const fontsLoaded = loadFonts();

export function Root() {
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => {
    void fontsLoaded.then(() => setHasFonts(true));
  }, []);
  return hasFonts ? <App store={store} onFirstScreen={hideAsync} /> : null;
}
