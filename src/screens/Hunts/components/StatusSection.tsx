import { useFormState } from "react-final-form";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import { HUNT_STATUS_BADGES } from "../../../components/ui/huntBadges";
import Section from "../../../components/ui/Section";
import StatusBadge from "../../../components/ui/StatusBadge";
import type { HuntDetailResponse } from "../../../services/data/generatedApi";
import { useIsOnline } from "../../../store/hooks";
import { STATUS_ACTIONS } from "../huntRules";
import { useStatusActions } from "../useStatusActions";

type Props = { hunt: HuntDetailResponse };

export default function StatusSection({ hunt }: Props) {
  const { dirty } = useFormState();
  const isOnline = useIsOnline();
  const actions = useStatusActions(hunt);
  const actionNames = STATUS_ACTIONS[hunt.status];
  return (
    <Section
      title="Status"
      icon="pulse"
      trailing={<StatusBadge {...HUNT_STATUS_BADGES[hunt.status]} />}
    >
      {hunt.status === "published" && (
        <AppText color="secondary">
          It goes live by itself at the start time.
        </AppText>
      )}
      {actionNames.length > 0 && (
        <>
          {dirty && (
            <AppText color="secondary">Save your changes first.</AppText>
          )}
          <ButtonRow>
            {actionNames.map((name) => (
              <Button
                key={name}
                {...actions[name]}
                variant="secondary"
                isDisabled={dirty || !isOnline || actions[name].isDisabled}
              />
            ))}
          </ButtonRow>
        </>
      )}
    </Section>
  );
}
