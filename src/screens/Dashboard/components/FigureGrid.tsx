import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { spacing } from "../../../theme/metrics";
import type { Currency } from "../../../utils/money";
import {
  FIGURE_NAMES,
  FIGURES,
  formatFigure,
  type Figures,
} from "../figureRules";

type Props = { figures: Figures; currency: Currency };

/** The four figures inside a card. */
export default function FigureGrid({ figures, currency }: Props) {
  return (
    <View style={styles.grid}>
      {FIGURE_NAMES.map((name) => (
        <View key={name} style={styles.cell}>
          <AppText variant="caption" color="muted">
            {FIGURES[name].label}
          </AppText>
          <AppText
            variant="heading"
            color={figures[name] === null ? "muted" : "text"}
          >
            {formatFigure(name, figures[name], currency)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  cell: { minWidth: "50%", maxWidth: "100%", paddingRight: spacing.sm },
});
