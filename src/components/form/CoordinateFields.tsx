import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDependencies } from "../../context/DependenciesContext";
import { layout } from "../../theme/layout";
import { spacing } from "../../theme/metrics";
import type { Coordinates } from "../../types/dependencies";
import { getEnclosingRegion } from "../../utils/mapRegion";
import MapPanel from "../map/MapPanel";
import NumberPin from "../map/NumberPin";
import AppText from "../ui/AppText";
import {
  parseCoordinates,
  splitCoordinatePair,
  type CoordinateTexts,
} from "./coordinateText";
import TextField from "./TextField";
import { useFormField } from "./useFormField";

type Props = {
  /** What the map shows while there is no pin. */
  defaultPoints: Coordinates[];
  pinNumber?: number;
  radiusM?: number;
};

const COORDINATE_DECIMALS = 6;

/** Edits the form's `lat` and `lng` texts with a map pin or the keyboard. */
export default function CoordinateFields({
  defaultPoints,
  pinNumber,
  radiusM,
}: Props) {
  const { MapView } = useDependencies();
  const lat = useFormField<string>("lat", "Latitude");
  const lng = useFormField<string>("lng", "Longitude");
  const texts = { lat: lat.value, lng: lng.value };
  const pin = parseCoordinates(texts);
  // A field shows a pair whole until it loses the focus, since more digits can follow.
  const [pairTexts, setPairTexts] = useState<Partial<CoordinateTexts>>({});
  const [region, setRegion] = useState(() =>
    getEnclosingRegion(pin ? [pin] : defaultPoints),
  );

  function movePin(coordinates: Coordinates): void {
    setPairTexts({});
    lat.setValue(coordinates.lat.toFixed(COORDINATE_DECIMALS));
    lng.setValue(coordinates.lng.toFixed(COORDINATE_DECIMALS));
  }

  function changeText(name: keyof Coordinates, text: string): void {
    const pair = splitCoordinatePair(text);
    const newTexts = pair ?? { ...texts, [name]: text };
    setPairTexts(pair ? { [name]: text } : {});
    lat.setValue(newTexts.lat);
    lng.setValue(newTexts.lng);
    const typedPin = parseCoordinates(newTexts);
    if (typedPin) {
      setRegion(getEnclosingRegion([typedPin]));
    }
  }

  function renderField(name: keyof Coordinates, label: string) {
    return (
      <View style={layout.fill}>
        <TextField
          name={name}
          label={label}
          // The iOS decimal pad has no minus sign.
          keyboardType="numbers-and-punctuation"
          value={pairTexts[name] ?? texts[name]}
          onChangeText={(text) => changeText(name, text)}
          onBlur={() => setPairTexts({})}
        />
      </View>
    );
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
      <View style={styles.columns}>
        {renderField("lat", "Latitude")}
        {renderField("lng", "Longitude")}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md },
});
