/** What the system does to the app: going back, the keyboard, and the size of text. */

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { wait } from './phone';

/** Android's Back, or a swipe from the edge of an iPhone. */
export async function goBack() {
  await wait(1000);
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const { props } = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1)!;
    for (const state of props.enabled ? [State.ACTIVE, State.END] : []) {
      const nativeEvent = { state, translationX: 700, velocityX: 1000 };
      act(() => props.onHandlerStateChange({ nativeEvent }));
    }
  }
  await wait(1000);
}

/** Android tells only afterwards, and on closing names a top edge that is short of the foot. */
export async function setKeyboard(height: number) {
  const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${height > 0 ? 'Show' : 'Hide'}`;
  const screenY = Dimensions.get('window').height - (height || (Platform.OS === 'ios' ? 0 : 72));
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height, screenY }, duration: 250 }));
  await wait();
}

export function layOut(element, height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

export function setTextSize(fontScale: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}
