import Slider from "@react-native-community/slider";
import { StyleSheet } from "react-native";
import CoordinateFields from "../../../components/form/CoordinateFields";
import FieldFrame from "../../../components/form/FieldFrame";
import { useFormField } from "../../../components/form/useFormField";
import Section from "../../../components/ui/Section";
import { useColors } from "../../../context/PaletteContext";
import { sizes } from "../../../theme/metrics";
import type { Coordinates } from "../../../types/dependencies";

type Props = { stopNumber: number; nearbyPoints: Coordinates[] };

export default function PositionSection({ stopNumber, nearbyPoints }: Props) {
  const colors = useColors();
  const radius = useFormField<number>("radiusM");
  return (
    <Section title="Position" icon="location-outline">
      <CoordinateFields
        defaultPoints={nearbyPoints}
        pinNumber={stopNumber}
        radiusM={radius.value}
      />
      <FieldFrame
        label={`Radius: ${radius.value} m`}
        hint="Players can check in anywhere inside the circle."
        error={radius.error}
      >
        <Slider
          accessibilityLabel="Radius in metres"
          minimumValue={10}
          maximumValue={500}
          step={5}
          value={radius.value}
          onValueChange={radius.setValue}
          disabled={radius.isReadOnly}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
      </FieldFrame>
    </Section>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
