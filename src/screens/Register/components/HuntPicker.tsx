import { useContext, useState } from "react";
import { View } from "react-native";
import PickerButton from "../../../components/form/PickerButton";
import { ReadOnlyContext } from "../../../components/form/ReadOnlyContext";
import Card from "../../../components/ui/Card";
import EmptyView from "../../../components/ui/EmptyView";
import IconText from "../../../components/ui/IconText";
import OptionSheet from "../../../components/ui/OptionSheet";
import StatusBadge from "../../../components/ui/StatusBadge";
import type { OnSaleHunt } from "../../../services/data/onSaleHunts";
import { layout } from "../../../theme/layout";
import { formatTimeRange } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import type { Option } from "../../../utils/options";
import HuntWarnings from "./HuntWarnings";

type Props = {
  hunts: OnSaleHunt[];
  hunt: OnSaleHunt | undefined;
  onSelect: (huntId: string) => void;
};

function formatAvailability({ remainingCapacity }: OnSaleHunt): string {
  return remainingCapacity === 0
    ? "Sold out"
    : `${formatCount(remainingCapacity, "place")} left`;
}

function formatSchedule(hunt: OnSaleHunt): string {
  return formatTimeRange(hunt.startsAt, hunt.endsAt, hunt.timezone);
}

function buildHuntOption(hunt: OnSaleHunt): Option<string> {
  return {
    value: hunt.id,
    label: hunt.name,
    description: `${hunt.locationName} · ${formatSchedule(hunt)}\n${formatMoney(hunt.priceCents, hunt)} · ${formatAvailability(hunt)}`,
  };
}

export default function HuntPicker({ hunts, hunt, onSelect }: Props) {
  const isReadOnly = useContext(ReadOnlyContext);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  if (hunts.length === 0) {
    return (
      <EmptyView
        icon="ticket-outline"
        title="No hunts on sale"
        message="Your hunts appear here from when they are published until they end."
      />
    );
  }
  return (
    <>
      {hunt ? (
        <Card>
          <PickerButton
            label="Hunt"
            text={hunt.name}
            isReadOnly={isReadOnly}
            onPress={openSheet}
          />
          <View style={layout.spreadRow}>
            <IconText icon="time-outline" text={formatSchedule(hunt)} />
            <StatusBadge
              label={formatAvailability(hunt)}
              tone={hunt.remainingCapacity === 0 ? "danger" : "success"}
            />
          </View>
          <HuntWarnings hunt={hunt} />
        </Card>
      ) : (
        <EmptyView
          icon="ticket-outline"
          title="Which hunt are you selling?"
          message="The Register remembers it while it is on sale."
          action={{
            label: "Choose a hunt",
            icon: "map-outline",
            onPress: openSheet,
          }}
        />
      )}
      {isOpen && (
        <OptionSheet
          title="Choose a hunt"
          options={hunts.map(buildHuntOption)}
          selectedValues={hunt ? [hunt.id] : []}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
