import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../../components/ui/AppText";
import Backdrop from "../../../components/ui/Backdrop";
import IconButton from "../../../components/ui/IconButton";
import type { CompletionDetailResponse } from "../../../services/data/generatedApi";
import { fixedColors } from "../../../theme/colors";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { requireValue } from "../../../utils/assertions";
import { formatCompletionContext } from "../trackerText";
import RemoteImage from "./RemoteImage";

type Props = PropsWithChildren<{
  completion: CompletionDetailResponse;
  timezone: string;
  onClose: () => void;
}>;

/** Shows a photo on the whole screen while mounted. `children` appear under its caption. */
export default function PhotoViewer({
  completion,
  timezone,
  onClose,
  children,
}: Props) {
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  return (
    <Backdrop justifyContent="center" onClose={onClose}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.viewer,
          { paddingTop, paddingBottom },
        ]}
      >
        <View style={[layout.row, styles.titleBar]}>
          <AppText
            role="heading"
            variant="heading"
            color="onFill"
            numberOfLines={1}
            style={layout.fill}
          >
            {completion.participantName}
          </AppText>
          <IconButton
            label="Close"
            icon="close"
            color="onFill"
            onPress={onClose}
          />
        </View>
        <View
          accessible
          role="img"
          aria-label="Full-size photo"
          style={layout.fill}
        >
          <RemoteImage
            uri={requireValue(completion.mediaUrl, "mediaUrl")}
            resizeMode="contain"
            statusColor="headerSubtitle"
          />
        </View>
        <View style={[layout.stack, styles.caption]}>
          <View>
            <AppText variant="strong" color="onFill" numberOfLines={2}>
              {completion.challengeTitle}
            </AppText>
            <AppText variant="detail" color="headerSubtitle" numberOfLines={2}>
              {formatCompletionContext(completion, timezone)}
            </AppText>
          </View>
          {children}
        </View>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: fixedColors.header },
  titleBar: { padding: spacing.sm, paddingLeft: spacing.lg },
  caption: { padding: spacing.lg },
});
