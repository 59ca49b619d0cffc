import Touchable from "../../../components/ui/Touchable";
import { createThemedStyles } from "../../../context/PaletteContext";
import type { CompletionDetailResponse } from "../../../services/data/generatedApi";
import { radii } from "../../../theme/metrics";
import { requireValue } from "../../../utils/assertions";
import RemoteImage from "./RemoteImage";

type Props = { completion: CompletionDetailResponse; onPress: () => void };

export default function Thumbnail({ completion, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Photo by ${completion.participantName} at ${completion.stopTitle}`}
      onPress={onPress}
      style={styles.frame}
    >
      <RemoteImage
        uri={requireValue(completion.thumbnailUrl, "thumbnailUrl")}
        resizeMode="cover"
        statusColor="secondary"
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: colors.neutralTint,
  },
}));
