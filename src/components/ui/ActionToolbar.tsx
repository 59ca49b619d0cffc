import { StyleSheet } from "react-native";
import { spacing } from "../../theme/metrics";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";
import type { Action } from "./IconButton";
import Touchable from "./Touchable";

export type ToolbarAction = Action & { isDestructive?: boolean };

type Props = { actions: ToolbarAction[] };

export default function ActionToolbar({ actions }: Props) {
  if (actions.length === 0) {
    return null;
  }
  return (
    <Card role="toolbar" style={styles.toolbar}>
      {actions.map(({ label, icon, onPress, isDisabled, isDestructive }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
        >
          <Icon name={icon} color={isDestructive ? "danger" : "secondary"} />
          <AppText
            variant="caption"
            color={isDestructive ? "danger" : "secondary"}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    padding: spacing.xs,
  },
  action: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
