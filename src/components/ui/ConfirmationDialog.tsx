import { ScrollView, StyleSheet } from "react-native";
import type { Confirmation } from "../../context/ConfirmationContext";
import { layout } from "../../theme/layout";
import { radii, spacing } from "../../theme/metrics";
import AppText from "./AppText";
import Backdrop from "./Backdrop";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import Card from "./Card";

type Props = Confirmation & { onConfirm: () => void; onCancel: () => void };

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Backdrop justifyContent="center" onClose={onCancel}>
      <Card role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={layout.stack}>
          <AppText role="heading" variant="title" numberOfLines={3}>
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
        </ScrollView>
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={onConfirm}
          />
        </ButtonRow>
      </Card>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.xl,
    margin: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.xl,
  },
});
