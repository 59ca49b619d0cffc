import { useState } from "react";
import ListRow from "../../../components/list/ListRow";
import UnlockCodeCard from "../../../components/sales/UnlockCodeCard";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import Section from "../../../components/ui/Section";
import Sheet from "../../../components/ui/Sheet";
import type { SaleResponse } from "../../../services/data/generatedApi";
import { getCodeBadge } from "../saleRules";

type Props = { sale: SaleResponse };

export default function CodesSection({ sale }: Props) {
  const [selectedCodeId, setSelectedCodeId] = useState<string>();
  const selectedIndex = sale.codes.findIndex(({ id }) => id === selectedCodeId);
  const selectedCode = sale.codes[selectedIndex];
  return (
    <Section title="Unlock codes" icon="key-outline">
      {sale.codes.map((code) => {
        const { label, tone } = getCodeBadge(code, sale.timezone);
        const isUsable = code.status === "issued";
        return (
          <ListRow
            key={code.id}
            title={code.code}
            trailing={isUsable && <Icon name="qr-code-outline" size="lg" />}
            onPress={isUsable ? () => setSelectedCodeId(code.id) : undefined}
          >
            <AppText variant="label" color={tone}>
              {label}
            </AppText>
          </ListRow>
        );
      })}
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
