import { View } from "react-native";
import { createThemedStyles } from "../../context/PaletteContext";
import { layout } from "../../theme/layout";
import { radii, spacing } from "../../theme/metrics";
import AppText from "./AppText";
import Button from "./Button";
import Icon, { type IconName } from "./Icon";
import type { Action } from "./IconButton";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
};

export default function EmptyView({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size="xl" color="brand" />
      </View>
      <AppText variant="heading" style={layout.centeredText}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" style={layout.centeredText}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconFrame: {
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.brandTint,
  },
}));
