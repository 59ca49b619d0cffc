import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDependencies } from "../../context/DependenciesContext";
import { useIsDark } from "../../context/PaletteContext";
import { radii } from "../../theme/metrics";
import type { MapViewProps } from "../../types/dependencies";
import Notice from "../ui/Notice";

type Props = Pick<MapViewProps, "region" | "markers" | "onSelectCoordinates">;

const MAP_HEIGHT = 220;

/** The map, with the user's position if they permit it. */
export default function MapPanel(mapProps: Props) {
  const { MapView, requestLocationPermission } = useDependencies();
  const isDark = useIsDark();
  const [hasLocationPermission, setHasLocationPermission] = useState(false);

  useEffect(() => {
    if (MapView) {
      requestLocationPermission().then(setHasLocationPermission);
    }
  }, [MapView, requestLocationPermission]);

  if (!MapView) {
    return (
      <Notice
        tone="neutral"
        icon="map-outline"
        message="Maps aren't set up in this version of the app."
      />
    );
  }
  return (
    <View style={styles.frame}>
      <MapView
        {...mapProps}
        isDark={isDark}
        showsUserLocation={hasLocationPermission}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: MAP_HEIGHT, overflow: "hidden", borderRadius: radii.md },
});
