import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import AppText from "../../../components/ui/AppText";
import { useDependencies } from "../../../context/DependenciesContext";
import { useActionRunner } from "../../../hooks/useActionRunner";
import { useFocusedFieldScroll } from "../../../hooks/useFocusedFieldScroll";
import {
  generatedApi,
  useListStopsQuery,
  useReorderStopsMutation,
  type HuntResponse,
  type StopResponse,
} from "../../../services/data/generatedApi";
import { getStopsReadOnlyReason } from "../../../services/data/huntStatus";
import { useAppDispatch, useIsOnline } from "../../../store/hooks";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { moveItem } from "../../../utils/arrays";
import AddStopButton from "./AddStopButton";
import StopOrderRow from "./StopOrderRow";

type Props = { hunt: HuntResponse; header: ReactNode; footer: ReactNode };

// Above the scroll threshold of iOS, which is 10 points, so that the list still scrolls.
const DRAG_ACTIVATION_DISTANCE = 20;

/** The Hunt Editor's scroll container. Inside another one, a drag could not scroll the screen. */
export default function StopOrderList({ hunt, header, footer }: Props) {
  const huntId = hunt.id;
  const dispatch = useAppDispatch();
  const { triggerHaptic } = useDependencies();
  const { isRunning, runAction } = useActionRunner();
  const stops = useListStopsQuery({ huntId }).data?.items ?? [];
  const [reorderStops] = useReorderStopsMutation();
  const canReorder =
    useIsOnline() && !getStopsReadOnlyReason(hunt) && !isRunning;
  const listRef = useRef<FlatList<StopResponse>>(null);
  const fieldScroll = useFocusedFieldScroll((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  async function saveOrder(fromIndex: number, toIndex: number): Promise<void> {
    const items = moveItem(stops, fromIndex, toIndex).map((stop, index) => ({
      ...stop,
      order: index + 1,
    }));
    const optimisticUpdate = dispatch(
      generatedApi.util.updateQueryData("listStops", { huntId }, (page) => ({
        ...page,
        items,
      })),
    );
    try {
      await reorderStops({
        huntId,
        stopOrderRequest: { stopIds: items.map(({ id }) => id) },
      }).unwrap();
    } catch (error) {
      optimisticUpdate.undo();
      throw error;
    }
  }

  function moveStop(fromIndex: number, toIndex: number): void {
    if (canReorder && toIndex !== fromIndex && stops[toIndex]) {
      triggerHaptic("reorder");
      runAction(() => saveOrder(fromIndex, toIndex), {
        successMessage: "Stop order saved",
      });
    }
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={stops}
      keyExtractor={(stop) => stop.id}
      renderItem={({ item, drag, isActive }) => (
        <StopOrderRow
          stop={item}
          canReorder={canReorder}
          isDragging={isActive}
          onDragStart={drag}
          onMove={(offset) => moveStop(item.order - 1, item.order - 1 + offset)}
        />
      )}
      onDragEnd={({ from, to }) => moveStop(from, to)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onScrollOffsetChange={fieldScroll.onScrollOffsetChange}
      onLayout={({ nativeEvent }) =>
        fieldScroll.onViewportHeightChange(nativeEvent.layout.height)
      }
      keyboardShouldPersistTaps="handled"
      containerStyle={layout.fill}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View
          {...fieldScroll.contentProps}
          style={[layout.stack, styles.header]}
        >
          {header}
          <AppText role="heading" variant="overline" color="muted">
            Stops, in order
          </AppText>
        </View>
      }
      ListFooterComponent={
        <View style={layout.stack}>
          <AddStopButton hunt={hunt} />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: 0 },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
