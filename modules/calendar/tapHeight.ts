import type { GestureResponderEvent } from 'react-native';

/** How far down its view a tap was. Undefined for a press by keyboard or screen reader. */
export const tapHeight = ({ nativeEvent }: GestureResponderEvent): number | undefined =>
  nativeEvent.locationY;
