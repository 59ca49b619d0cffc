import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../theme/layout";

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={layout.wrappingRow}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
