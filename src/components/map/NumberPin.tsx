import { StyleSheet, View } from "react-native";
import { fixedColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/metrics";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

type Props = { number?: number };

/** A stop's number, on the map and in lists. Shows a flag when `number` is undefined. */
export default function NumberPin({ number }: Props) {
  return (
    <View style={styles.pin}>
      {number === undefined ? (
        <Icon name="flag" size="sm" color="onFill" />
      ) : (
        <AppText variant="label" color="onFill">
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: fixedColors.onFill,
    backgroundColor: fixedColors.brandFill,
  },
});
