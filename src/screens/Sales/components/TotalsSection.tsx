import { Fragment } from "react";
import ExpandableList from "../../../components/list/ExpandableList";
import type { IconName } from "../../../components/ui/Icon";
import Section from "../../../components/ui/Section";
import type { TotalsGroup } from "../reportRules";
import Divider from "./Divider";
import TotalsRow from "./TotalsRow";

type Props = {
  groupName: "day" | "location";
  icon: IconName;
  groups: TotalsGroup[];
};

export default function TotalsSection({ groupName, icon, groups }: Props) {
  return (
    <Section title={`By ${groupName}`} icon={icon}>
      <ExpandableList
        items={groups}
        pluralName={`${groupName}s`}
        renderItem={({ id, ...group }) => (
          <Fragment key={id}>
            <Divider />
            <TotalsRow {...group} />
          </Fragment>
        )}
      />
    </Section>
  );
}
