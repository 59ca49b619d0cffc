import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import { createThemedStyles } from "../../../context/PaletteContext";
import { spacing } from "../../../theme/metrics";

type Props = PropsWithChildren<{ title: string }>;

/** A titled card with a separator between its children. */
export default function MenuGroup({ title, children }: Props) {
  const styles = useStyles();
  return (
    <View>
      <AppText
        role="heading"
        variant="overline"
        color="muted"
        style={styles.title}
      >
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(
          children,
          (child, index) =>
            child && (
              <View style={[styles.row, index > 0 && styles.separator]}>
                {child}
              </View>
            ),
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.sm },
  separator: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
