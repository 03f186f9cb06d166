import Constants from 'expo-constants';
import { Fragment, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { MessageState } from '@/components/message-state';
import { type Bounds, getMetresPerLongitudeDegree } from '@/lib/geometry';
import { useTheme } from '@/theme';

import type { MapViewProps } from '../map-view';
import { limitPadding, NO_PADDING, subtractPadding } from './map-padding';
import { PhoneMapLine, PhoneMapMarker } from './phone-map-overlays';
import { scheduleViewCommand } from './schedule-view-command';

function convertToRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function PhoneMapView(props: MapViewProps) {
  return Platform.OS === 'android' ? <GoogleMap {...props} /> : <AppleMap {...props} />;
}

/** UIKit adds the map's own safe area to `mapPadding`, and `padding` already includes it. */
function AppleMap({ padding, ...props }: MapViewProps) {
  const [insets, setInsets] = useState(NO_PADDING);
  return (
    <SafeAreaListener style={StyleSheet.absoluteFill} onChange={(area) => setInsets(area.insets)}>
      <NativeMap {...props} padding={subtractPadding(padding, insets)} />
    </SafeAreaListener>
  );
}

function GoogleMap(props: MapViewProps) {
  const { t } = useTranslation();
  const theme = useTheme();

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
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // Android loads the map again on each return to its screen, and restores every line with its
  // first colour and points. `loadCount` is the overlays' key, which replaces those lines.
  const [loadCount, setLoadCount] = useState(0);
  const isReady = loadCount > 0 && width > 0;

  const fitBounds = useEffectEvent(({ south, west, north, east }: Bounds) => {
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    // The map fits inside `mapPadding`, and would add `edgePadding` to it.
    mapRef.current?.fitToCoordinates(corners, { edgePadding: NO_PADDING, animated: !isStatic });
  });

  useEffect(() => {
    if (isReady) return scheduleViewCommand(() => fitBounds(focus));
  }, [focus, isReady]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  function handleRegionChange({ latitude, longitudeDelta }: Region): void {
    if (!isReady) return;
    // The region excludes `mapPadding`.
    const regionWidth = width - padding.left - padding.right;
    onScaleChange?.((longitudeDelta * getMetresPerLongitudeDegree(latitude)) / regionWidth);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(focus)}
      mapPadding={isReady ? limitPadding(padding, height) : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={theme.name}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      // Google Maps would report a tap on a place's label to `onPoiClick` instead of `onPress`.
      poiClickEnabled={false}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onMapReady={() => setLoadCount((count) => count + 1)}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
    >
      <Fragment key={loadCount}>
        {lines?.map((line) => (
          <PhoneMapLine key={line.id} line={line} onPress={onLinePress} />
        ))}
        {markers?.map((marker) => (
          <PhoneMapMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
        ))}
      </Fragment>
    </MapView>
  );
}

const styles = StyleSheet.create({
  unavailable: { position: 'absolute', justifyContent: 'center' },
});
