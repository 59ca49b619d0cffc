import Clipboard from "@react-native-clipboard/clipboard";
import { View } from "react-native";
import { useDependencies } from "../../context/DependenciesContext";
import { useActionRunner } from "../../hooks/useActionRunner";
import { layout } from "../../theme/layout";
import { showToast } from "../../utils/toast";
import { formatCodeLabel } from "../../utils/unlockCodes";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import StatusBadge, { type Badge } from "../ui/StatusBadge";
import QrImage from "./QrImage";

type Props = {
  code: string;
  /** Such as "Ticket 1 of 2". */
  title: string;
  /** Named in the shared message. */
  huntName: string;
  badge?: Badge;
};

export default function UnlockCodeCard({
  code,
  title,
  huntName,
  badge,
}: Props) {
  const { shareText } = useDependencies();
  const { runAction } = useActionRunner();

  function copyCode(): void {
    Clipboard.setString(code);
    showToast("success", "Code copied");
  }

  function shareCode(): void {
    runAction(() => shareText(`Your unlock code for ${huntName}: ${code}`));
  }

  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="overline" color="muted">
          {title}
        </AppText>
        {badge && <StatusBadge {...badge} />}
      </View>
      <AppText
        variant="code"
        aria-label={formatCodeLabel(code)}
        style={layout.centeredText}
      >
        {code}
      </AppText>
      <QrImage value={code} label={`QR code, ${title}`} />
      <ButtonRow>
        <Button
          label="Copy"
          accessibilityLabel={`Copy code, ${title}`}
          icon="copy-outline"
          variant="secondary"
          onPress={copyCode}
        />
        <Button
          label="Share"
          accessibilityLabel={`Share code, ${title}`}
          icon="share-outline"
          variant="secondary"
          onPress={shareCode}
        />
      </ButtonRow>
    </Card>
  );
}
