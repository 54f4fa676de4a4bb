import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from './createStore';
import type { AppDispatch, RootState } from './state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
/** For a form that reads its record once, when it opens. */
export const useAppStore = useStore.withTypes<AppStore>();
