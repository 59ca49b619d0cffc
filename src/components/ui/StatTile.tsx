import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme/colors";
import { spacing } from "../../theme/metrics";
import AppText from "./AppText";
import Card from "./Card";
import type { IconName } from "./Icon";
import IconTile from "./IconTile";

type Props = PropsWithChildren<{
  icon: IconName;
  tone?: Tone;
  value: string;
  label: string;
}>;

const HALF_GUTTER = spacing.md / 2;
// The number of characters that fit a 320-point row in the title variant at 150%.
const MAX_TITLE_LENGTH = 14;

/** One figure in a `StatGrid`. `children` follow the label. */
export default function StatTile({
  icon,
  tone,
  value,
  label,
  children,
}: Props) {
  return (
    <View style={styles.cell}>
      <Card accessible style={styles.tile}>
        <IconTile icon={icon} tone={tone} />
        <View>
          <AppText
            variant={value.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          >
            {value}
          </AppText>
          <AppText variant="detail" color="secondary">
            {label}
          </AppText>
        </View>
        {children}
      </Card>
    </View>
  );
}

/** Two columns of `StatTile`. A tile whose text needs more than a column takes the whole row. */
export function StatGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

// The gutter is padding, because `gap` would leave no room for two cells of 50%.
const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GUTTER },
  cell: {
    flexGrow: 1,
    minWidth: "50%",
    maxWidth: "100%",
    padding: HALF_GUTTER,
  },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
});
