import { formatMoneyInput, type Currency } from "../../utils/money";
import AppText from "../ui/AppText";
import TextField, { type TextFieldProps } from "./TextField";

type Props = TextFieldProps & { currency: Currency | undefined };

/** Holds the typed text. Validate it with `validateMoney` and convert it with `parseMoney`. */
export default function MoneyField({ currency, ...fieldProps }: Props) {
  return (
    <TextField
      inputMode={currency?.currencyDecimals === 0 ? "numeric" : "decimal"}
      placeholder={currency && formatMoneyInput(0, currency)}
      trailing={
        <AppText variant="label" color="muted">
          {currency?.currency}
        </AppText>
      }
      {...fieldProps}
    />
  );
}
