import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { createThemedStyles } from "../../../context/PaletteContext";
import { radii, sizes, spacing } from "../../../theme/metrics";

type Props = { rank: number; hasXp: boolean };

const HIGHLIGHTED_RANK_COUNT = 3;

export default function RankTile({ rank, hasXp }: Props) {
  const styles = useStyles();
  const isHighlighted = hasXp && rank <= HIGHLIGHTED_RANK_COUNT;
  return (
    <View style={[styles.tile, isHighlighted && styles.highlightedTile]}>
      <AppText variant="heading" color={isHighlighted ? "onFill" : "neutral"}>
        {rank}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: sizes.iconTile,
    minHeight: sizes.iconTile,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.neutralTint,
  },
  highlightedTile: { backgroundColor: colors.headerRaised },
}));
