import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDependencies } from "../../context/DependenciesContext";
import { layout } from "../../theme/layout";
import { spacing } from "../../theme/metrics";
import type { Coordinates } from "../../types/dependencies";
import { getEnclosingRegion } from "../../utils/mapRegion";
import { parseDecimal } from "../../utils/numbers";
import MapPanel from "../map/MapPanel";
import NumberPin from "../map/NumberPin";
import AppText from "../ui/AppText";
import TextField from "./TextField";
import { useFormField } from "./useFormField";

type Props = {
  /** What the map shows while there is no pin. */
  defaultPoints: Coordinates[];
  pinNumber?: number;
  radiusM?: number;
};

const COORDINATE_DECIMALS = 6;
// "41.8827, -87.6233", as map apps copy a position.
const COORDINATE_PAIR_PATTERN = /^\s*\(?(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\)?\s*$/;

function parseCoordinates(
  latText: string,
  lngText: string,
): Coordinates | null {
  const lat = parseDecimal(latText);
  const lng = parseDecimal(lngText);
  return lat !== null &&
    lng !== null &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180
    ? { lat, lng }
    : null;
}

/** Edits the form's `lat` and `lng` texts with a map pin or the keyboard. */
export default function CoordinateFields({
  defaultPoints,
  pinNumber,
  radiusM,
}: Props) {
  const { MapView } = useDependencies();
  const lat = useFormField<string>("lat", "Latitude");
  const lng = useFormField<string>("lng", "Longitude");
  const pin = parseCoordinates(lat.value, lng.value);
  const [region, setRegion] = useState(() =>
    getEnclosingRegion(pin ? [pin] : defaultPoints),
  );

  function movePin(coordinates: Coordinates): void {
    lat.setValue(coordinates.lat.toFixed(COORDINATE_DECIMALS));
    lng.setValue(coordinates.lng.toFixed(COORDINATE_DECIMALS));
  }

  function changeTexts(typedLat: string, typedLng: string): void {
    const pair =
      COORDINATE_PAIR_PATTERN.exec(typedLat) ??
      COORDINATE_PAIR_PATTERN.exec(typedLng);
    const [, latText = typedLat, lngText = typedLng] = pair ?? [];
    lat.setValue(latText);
    lng.setValue(lngText);
    const typedPin = parseCoordinates(latText, lngText);
    if (typedPin) {
      setRegion(getEnclosingRegion([typedPin]));
    }
  }

  return (
    <>
      <MapPanel
        region={region}
        markers={
          pin
            ? [
                {
                  ...pin,
                  id: "pin",
                  label: "Pin",
                  radiusM,
                  content: <NumberPin number={pinNumber} />,
                },
              ]
            : []
        }
        onSelectCoordinates={lat.isReadOnly ? undefined : movePin}
      />
      {MapView && !lat.isReadOnly && (
        <AppText variant="detail" color="muted">
          Tap the map, drag the pin or type the coordinates.
        </AppText>
      )}
      {/* The iOS decimal pad has no minus sign. */}
      <View style={styles.columns}>
        <View style={layout.fill}>
          <TextField
            name="lat"
            label="Latitude"
            keyboardType="numbers-and-punctuation"
            onChangeText={(text) => changeTexts(text, lng.value)}
          />
        </View>
        <View style={layout.fill}>
          <TextField
            name="lng"
            label="Longitude"
            keyboardType="numbers-and-punctuation"
            onChangeText={(text) => changeTexts(lat.value, text)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md },
});
