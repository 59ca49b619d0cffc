import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../theme/layout";
import { radii, spacing } from "../../theme/metrics";
import type { CardResult } from "../../types/dependencies";
import ApiForm from "../form/ApiForm";
import TextField from "../form/TextField";
import { validateRequired } from "../form/validators";
import AppText from "../ui/AppText";
import Backdrop from "../ui/Backdrop";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import IconTile from "../ui/IconTile";
import LargeAmount from "./LargeAmount";

type Props = {
  title: string;
  amount: string;
  message: string;
  onResult: (result: CardResult) => void;
  /** Without it only a result closes the dialog: a tap outside and Android's back do nothing. */
  onPostpone?: () => void;
};

// The server's limit. The result can be sent long after this dialog has closed.
const MAX_PAYMENT_REF_LENGTH = 120;

/** Asks what the venue's card terminal shows. */
export default function TerminalResultDialog({
  title,
  amount,
  message,
  onResult,
  onPostpone,
}: Props) {
  const marginBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Backdrop justifyContent="center" onClose={() => onPostpone?.()}>
      <Card
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { marginBottom }]}
      >
        <View style={layout.row}>
          <IconTile icon="card-outline" />
          <AppText role="heading" variant="heading" style={layout.fill}>
            {title}
          </AppText>
          {onPostpone && (
            <IconButton
              label="Decide later"
              icon="close"
              onPress={onPostpone}
            />
          )}
        </View>
        <ApiForm
          initialValues={{ paymentRef: "" }}
          validate={({ paymentRef }) => ({
            paymentRef: validateRequired(paymentRef),
          })}
          onSubmit={async ({ paymentRef }) =>
            onResult({ outcome: "paid", paymentRef: paymentRef.trim() })
          }
        >
          {({ handleSubmit }) => (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout.stack}
            >
              <LargeAmount style={layout.centeredText}>{amount}</LargeAmount>
              <AppText color="secondary" style={layout.centeredText}>
                {message}
              </AppText>
              <TextField
                name="paymentRef"
                label="Slip reference"
                hint="Needed if approved. Never enter the card number."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                maxLength={MAX_PAYMENT_REF_LENGTH}
              />
              <Button
                label="Approved"
                icon="checkmark"
                variant="success"
                onPress={handleSubmit}
              />
              <ButtonRow>
                <Button
                  label="Declined"
                  variant="secondaryDanger"
                  onPress={() => onResult({ outcome: "declined" })}
                />
                <Button
                  label="Cancelled"
                  variant="secondary"
                  onPress={() => onResult({ outcome: "cancelled" })}
                />
              </ButtonRow>
            </ScrollView>
          )}
        </ApiForm>
      </Card>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radii.xl,
  },
});
