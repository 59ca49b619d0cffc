import type { ReactElement } from "react";
import ExpandableList from "../../../components/list/ExpandableList";
import AppText from "../../../components/ui/AppText";
import type { IconName } from "../../../components/ui/Icon";
import Section from "../../../components/ui/Section";
import StatusBadge from "../../../components/ui/StatusBadge";
import type { Tone } from "../../../theme/colors";
import { formatNumber } from "../../../utils/numbers";

type Props<Item> = {
  title: string;
  icon: IconName;
  tone: Tone;
  /** The first of `totalCount` records. */
  items: Item[];
  totalCount: number;
  renderItem: (item: Item) => ReactElement;
};

export default function RecordSection<Item>({
  title,
  icon,
  tone,
  items,
  totalCount,
  renderItem,
}: Props<Item>) {
  const badge =
    totalCount > 0
      ? { label: formatNumber(totalCount), tone }
      : ({ label: "None", tone: "neutral" } as const);
  return (
    <Section
      title={title}
      icon={icon}
      tone={badge.tone}
      trailing={<StatusBadge {...badge} />}
    >
      <ExpandableList
        items={items}
        pluralName={title.toLowerCase()}
        renderItem={renderItem}
      />
      {totalCount > items.length && (
        <AppText variant="detail" color="muted">
          This list holds the first {items.length} of {formatNumber(totalCount)}
          .
        </AppText>
      )}
    </Section>
  );
}
