import { Fragment } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
} from "react-native-maps";
import { fixedColors } from "../../theme/colors";
import type { MapViewProps } from "../../types/dependencies";

type CoordinateEvent = { nativeEvent: { coordinate: LatLng } };

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Mounting it without a Maps key crashes the app. */
export default function GoogleMap({
  region,
  markers,
  isDark,
  showsUserLocation,
  onSelectCoordinates,
}: MapViewProps) {
  const colorScheme = isDark ? "dark" : "light";

  function selectCoordinates({ nativeEvent }: CoordinateEvent): void {
    const { latitude, longitude } = nativeEvent.coordinate;
    onSelectCoordinates?.({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the map.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      provider={PROVIDER_GOOGLE}
      // React Native compares it by value, so a render does not undo the user's panning.
      region={{
        latitude: region.lat,
        longitude: region.lng,
        latitudeDelta: region.latDelta,
        longitudeDelta: region.lngDelta,
      }}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={showsUserLocation}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={selectCoordinates}
      onPoiClick={selectCoordinates}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => {
        const coordinate = { latitude: marker.lat, longitude: marker.lng };
        return (
          <Fragment key={marker.id}>
            {marker.radiusM !== undefined && (
              <Circle
                center={coordinate}
                radius={marker.radiusM}
                fillColor={fixedColors.mapCircleFill}
                strokeColor={fixedColors.brandFill}
              />
            )}
            <Marker
              coordinate={coordinate}
              anchor={CENTER_ANCHOR}
              title={marker.label}
              draggable={onSelectCoordinates !== undefined}
              onDragEnd={selectCoordinates}
            >
              {marker.content}
            </Marker>
          </Fragment>
        );
      })}
    </MapView>
  );
}
