import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const nativeMapCalls = { fitToCoordinates: jest.fn(), redraw: jest.fn() };

function CommandView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeMapCalls);
  return <View {...props} />;
}

/** Android restores a line with the colour that it had when it was mounted. */
export const Polyline = jest.fn(function Polyline({ strokeColor }) {
  const [initialColor] = useState(strokeColor);
  return <View testID="polyline" initialColor={initialColor} />;
});

export { CommandView as default, CommandView as Marker };
