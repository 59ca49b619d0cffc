import { StyleSheet, View } from "react-native";
import MoneyField from "../../../components/form/MoneyField";
import { useFormField } from "../../../components/form/useFormField";
import LargeAmount from "../../../components/sales/LargeAmount";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import type { OnSaleHunt } from "../../../services/data/onSaleHunts";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import {
  formatMoney,
  formatMoneyInput,
  parseMoney,
} from "../../../utils/money";
import { getRoundAmounts } from "../registerRules";

type Props = { hunt: OnSaleHunt };

export default function CashFields({ hunt }: Props) {
  const totalCents = hunt.priceCents * useFormField<number>("quantity").value;
  const { value, setValue, isReadOnly } = useFormField<string>("tenderedCents");
  const tenderedCents = parseMoney(value, hunt);
  return (
    <>
      <View style={layout.wrappingRow}>
        {[totalCents, ...getRoundAmounts(totalCents)].map((amountCents) => (
          <Button
            key={amountCents}
            label={
              amountCents === totalCents
                ? "Exact"
                : formatMoney(amountCents, hunt).replace(/\.0+$/, "")
            }
            variant={amountCents === tenderedCents ? "tinted" : "secondary"}
            isDisabled={isReadOnly}
            onPress={() => setValue(formatMoneyInput(amountCents, hunt))}
            style={styles.amountButton}
          />
        ))}
      </View>
      <MoneyField
        name="tenderedCents"
        label="Amount tendered"
        currency={hunt}
      />
      {tenderedCents !== null && tenderedCents >= totalCents && (
        <View accessible style={layout.spreadRow}>
          <AppText color="secondary">Change</AppText>
          <LargeAmount variant="title" color="success" style={layout.shrink}>
            {formatMoney(tenderedCents - totalCents, hunt)}
          </LargeAmount>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amountButton: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
  },
});
