import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { createThemedStyles } from "../../context/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme/metrics";
import IconText from "./IconText";

type Props = { message: string };

export default function OfflineBanner({ message }: Props) {
  const styles = useStyles();
  useAnnouncement(useIsFocused() ? message : undefined);
  return (
    <View accessible role="status" style={styles.banner}>
      <IconText icon="cloud-offline-outline" text={message} color="warning" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
}));
