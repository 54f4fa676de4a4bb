import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { LayerProps } from './Layer';

// Any other presentation takes the screens below out of the layout, and their lists lose their place.
export const PAGE_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal' };
export const EDITOR_OPTIONS = PAGE_OPTIONS;

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;

/** Keeps the keyboard and screen readers out of screens that are covered. */
export function Layer({ isActive, isVisible, children }: LayerProps) {
  return (
    <div inert={!isActive} style={isVisible ? FILL : { ...FILL, visibility: 'hidden' }}>
      {children}
    </div>
  );
}
