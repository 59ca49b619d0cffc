import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import NumberPin from "../../../components/map/NumberPin";
import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import type { StopResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { shadows, spacing } from "../../../theme/metrics";

type Props = {
  stop: StopResponse;
  canReorder: boolean;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (offset: number) => void;
};

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

export default function StopOrderRow({
  stop,
  canReorder,
  isDragging,
  onDragStart,
  onMove,
}: Props) {
  const navigation = useNavigation();
  return (
    <Card style={[layout.row, styles.row, isDragging && styles.draggedRow]}>
      <Touchable
        aria-label={`Reorder ${stop.title}`}
        aria-selected={isDragging}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)
        }
        disabled={!canReorder}
        delayLongPress={100}
        onLongPress={onDragStart}
        style={styles.handle}
      >
        <Icon name="reorder-three" size="lg" />
      </Touchable>
      <View style={layout.fill}>
        <ListRow
          title={stop.title}
          leading={<NumberPin number={stop.order} />}
          onPress={() =>
            navigation.navigate("StopEditor", {
              huntId: stop.huntId,
              stopId: stop.id,
            })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 0,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  draggedRow: { boxShadow: shadows.floating },
  handle: { alignItems: "center", justifyContent: "center" },
});
