import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';

import { MessageState } from '@/components/message-state';
import { type Bounds, getMetresPerLongitudeDegree } from '@/lib/geometry';
import { useTheme } from '@/theme';

import type { MapViewProps } from '../map-view';
import { PhoneMapLine, PhoneMapMarker } from './phone-map-overlays';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function convertToRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function PhoneMapView(props: MapViewProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  if (Platform.OS !== 'android') return <NativeMap {...props} />;

  // Google Maps crashes the app when the build has no API key.
  if (Constants.expoConfig?.extra?.hasGoogleMapsApiKey !== true) {
    return (
      <View style={[styles.unavailable, props.padding]}>
        <MessageState icon="map-outline" title={t('common.mapUnavailable')} />
      </View>
    );
  }
  // Android reads `userInterfaceStyle` only at mount.
  return <NativeMap key={theme.name} {...props} />;
}

function NativeMap({
  accessibilityLabel,
  focus,
  padding,
  lines,
  markers,
  isStatic = false,
  onPress,
  onLinePress,
  onMarkerPress,
  onScaleChange,
}: MapViewProps) {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const [width, setWidth] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const isReady = isLoaded && width > 0;

  const fitBounds = useEffectEvent(({ south, west, north, east }: Bounds) => {
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    // The map fits inside `mapPadding`, and would add `edgePadding` to it.
    mapRef.current?.fitToCoordinates(corners, { edgePadding: NO_PADDING, animated: !isStatic });
  });

  useEffect(() => {
    if (isReady) fitBounds(focus);
  }, [focus, isReady]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  function handleRegionChange({ latitude, longitudeDelta }: Region): void {
    // The region excludes `mapPadding`.
    const regionWidth = width - padding.left - padding.right;
    if (isReady)
      onScaleChange?.((longitudeDelta * getMetresPerLongitudeDegree(latitude)) / regionWidth);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(focus)}
      mapPadding={isReady ? padding : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={theme.name}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onMapReady={() => setIsLoaded(true)}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
    >
      {lines?.map((line) => (
        <PhoneMapLine key={line.id} line={line} onPress={onLinePress} />
      ))}
      {markers?.map((marker) => (
        <PhoneMapMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  unavailable: { position: 'absolute', justifyContent: 'center' },
});
