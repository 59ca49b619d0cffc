import { AccessibilityInfo, View } from "react-native";
import { useFormField } from "../../../components/form/useFormField";
import LargeAmount from "../../../components/sales/LargeAmount";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import IconButton from "../../../components/ui/IconButton";
import { createThemedStyles } from "../../../context/PaletteContext";
import type { OnSaleHunt } from "../../../services/data/onSaleHunts";
import { layout } from "../../../theme/layout";
import { radii, sizes, spacing } from "../../../theme/metrics";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import { MAX_QUANTITY } from "../registerRules";

type Props = { hunt: OnSaleHunt };

export default function QuantityCard({ hunt }: Props) {
  const styles = useStyles();
  const {
    value: quantity,
    setValue,
    isReadOnly,
  } = useFormField<number>("quantity");
  const formatTotal = (ticketCount: number) =>
    formatMoney(hunt.priceCents * ticketCount, hunt);

  function changeQuantity(newQuantity: number): void {
    setValue(newQuantity);
    AccessibilityInfo.announceForAccessibility(
      `${formatCount(newQuantity, "ticket")}, ${formatTotal(newQuantity)}`,
    );
  }

  return (
    <Card style={layout.spreadRow}>
      <View accessible style={layout.shrink}>
        <AppText variant="detail" color="secondary">
          Total for {quantity} × {formatTotal(1)}
        </AppText>
        <LargeAmount>{formatTotal(quantity)}</LargeAmount>
      </View>
      <View style={styles.stepper}>
        <IconButton
          label="Remove a ticket"
          icon="remove"
          color="brand"
          isDisabled={isReadOnly || quantity === 1}
          onPress={() => changeQuantity(quantity - 1)}
        />
        <AppText
          variant="title"
          aria-label={formatCount(quantity, "ticket")}
          style={styles.quantity}
        >
          {quantity}
        </AppText>
        <IconButton
          label="Add a ticket"
          icon="add"
          color="brand"
          isDisabled={isReadOnly || quantity === MAX_QUANTITY}
          onPress={() => changeQuantity(quantity + 1)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
  quantity: { minWidth: sizes.iconTile, textAlign: "center" },
}));
