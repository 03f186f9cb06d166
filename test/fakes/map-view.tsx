import { Pressable, View } from 'react-native';

/** Exposes its props on the view with the map's label, and renders each marker as a button. */
export function FakeMapView(props) {
  return (
    <View {...props}>
      {props.markers?.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role="button"
          accessibilityLabel={accessibilityLabel}
          onPress={() => props.onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}
