import { useState } from "react";
import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import UnlockCodeCard from "../../../components/sales/UnlockCodeCard";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import Section from "../../../components/ui/Section";
import Sheet from "../../../components/ui/Sheet";
import Touchable from "../../../components/ui/Touchable";
import type {
  SaleResponse,
  UnlockCodeResponse,
} from "../../../services/data/generatedApi";
import { formatCodeLabel } from "../../../utils/unlockCodes";
import { getCodeBadge } from "../saleRules";

type CodeRowProps = {
  code: UnlockCodeResponse;
  timezone: string;
  onPress: () => void;
};

/** Only an unused code can be pressed. */
function CodeRow({ code, timezone, onPress }: CodeRowProps) {
  const { label, tone } = getCodeBadge(code, timezone);
  const isUsable = code.status === "issued";
  const accessibilityLabel = `${formatCodeLabel(code.code)}. ${label}`;
  const row = (
    <ListRow
      title={code.code}
      trailing={
        isUsable && <Icon name="qr-code-outline" size="lg" color="brand" />
      }
    >
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </ListRow>
  );
  return isUsable ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel}>
      {row}
    </View>
  );
}

type Props = { sale: SaleResponse };

export default function CodesSection({ sale }: Props) {
  const [selectedCodeId, setSelectedCodeId] = useState<string>();
  const selectedIndex = sale.codes.findIndex(({ id }) => id === selectedCodeId);
  const selectedCode = sale.codes[selectedIndex];
  return (
    <Section title="Unlock codes" icon="key-outline">
      {sale.codes.map((code) => (
        <CodeRow
          key={code.id}
          code={code}
          timezone={sale.timezone}
          onPress={() => setSelectedCodeId(code.id)}
        />
      ))}
      {selectedCode && (
        <Sheet
          hostsToasts
          title={sale.huntName}
          onClose={() => setSelectedCodeId(undefined)}
        >
          <UnlockCodeCard
            code={selectedCode.code}
            title={`Ticket ${selectedIndex + 1} of ${sale.codes.length}`}
            huntName={sale.huntName}
            badge={getCodeBadge(selectedCode, sale.timezone)}
          />
        </Sheet>
      )}
    </Section>
  );
}
