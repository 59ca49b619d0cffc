import { useEffect, useState } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { useColors } from "../../../context/PaletteContext";
import { useIsOnline } from "../../../store/hooks";
import type { ColorName } from "../../../theme/colors";
import { layout } from "../../../theme/layout";

type Props = {
  uri: string;
  resizeMode: "cover" | "contain";
  /** The color of the spinner and of the failure message. */
  statusColor: ColorName;
};

function ImageWithStatus({ uri, resizeMode, statusColor }: Props) {
  const colors = useColors();
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">(
    "loading",
  );
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      setStatus((current) => (current === "failed" ? "loading" : current));
    }
  }, [isOnline]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {status === "loading" && (
        <ActivityIndicator color={colors[statusColor]} />
      )}
      {status === "failed" ? (
        <>
          <Icon name="image-outline" size="lg" color={statusColor} />
          <AppText
            variant="detail"
            color={statusColor}
            style={layout.centeredText}
          >
            Couldn't load this photo
          </AppText>
        </>
      ) : (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          onLoad={() => setStatus("loaded")}
          onError={() => setStatus("failed")}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Fills its parent. An image that failed loads again when the connection returns. */
export default function RemoteImage(props: Props) {
  // The key resets the status when a list recycles the row.
  return <ImageWithStatus key={props.uri} {...props} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});
