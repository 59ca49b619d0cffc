import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { fixedColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/metrics";

type Props = { value: string; label: string };

// The smallest QR code has 21 modules. At this size the padding is its 4-module quiet zone.
const QR_SIZE = 168;

export default function QrImage({ value, label }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={value}
        size={QR_SIZE}
        color={fixedColors.qrForeground}
        backgroundColor={fixedColors.qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    padding: spacing.xxl,
    borderRadius: radii.md,
    backgroundColor: fixedColors.qrBackground,
  },
});
