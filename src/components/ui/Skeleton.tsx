import { View } from "react-native";
import { createThemedStyles } from "../../context/PaletteContext";
import { radii, spacing } from "../../theme/metrics";
import Card from "./Card";

type Props = {
  /** One entry per card: the number of text lines under its title. */
  lineCounts?: number[];
};

export default function Skeleton({ lineCounts = [3, 3, 3] }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.container}
    >
      {lineCounts.map((lineCount, cardIndex) => (
        <Card key={cardIndex}>
          <View style={[styles.line, styles.titleLine]} />
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <View
              key={lineIndex}
              style={[styles.line, lineIndex % 2 === 1 && styles.shortLine]}
            />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexShrink: 1,
    overflow: "hidden",
    gap: spacing.md,
    padding: spacing.lg,
  },
  line: {
    height: spacing.md,
    width: "90%",
    borderRadius: radii.sm,
    backgroundColor: colors.skeleton,
  },
  titleLine: { height: spacing.lg, width: "55%" },
  shortLine: { width: "70%" },
}));
