import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ReasonSheet from "../../../components/form/ReasonSheet";
import ActionToolbar, {
  type ToolbarAction,
} from "../../../components/ui/ActionToolbar";
import Button from "../../../components/ui/Button";
import { useProfile } from "../../../context/ProfileContext";
import { useActionRunner } from "../../../hooks/useActionRunner";
import {
  useDeleteHuntMutation,
  useLiftHuntSuspensionMutation,
  useSuspendHuntMutation,
  type HuntDetailResponse,
} from "../../../services/data/generatedApi";
import { getHuntActionNames, type HuntActionName } from "../huntRules";
import { useStatusActions } from "../useStatusActions";
import DuplicateHuntSheet from "./DuplicateHuntSheet";

type Props = { hunt: HuntDetailResponse };

const DELETE_OPTIONS = {
  successMessage: "Hunt deleted",
  confirmation: {
    title: "Delete this hunt?",
    message: "Its stops and challenges are deleted too. This can't be undone.",
    confirmLabel: "Delete hunt",
    isDestructive: true,
  },
};

export default function HuntActions({ hunt }: Props) {
  const huntId = hunt.id;
  const navigation = useNavigation();
  const { role } = useProfile();
  const { runAction } = useActionRunner();
  const [suspendHunt] = useSuspendHuntMutation();
  const [liftSuspension] = useLiftHuntSuspensionMutation();
  const [deleteHunt] = useDeleteHuntMutation();
  const [openSheet, setOpenSheet] = useState<"duplicate" | "suspend" | null>(
    null,
  );

  async function deleteAndGoBack(): Promise<void> {
    await deleteHunt({ huntId }).unwrap();
    navigation.goBack();
  }

  const actionsByName: Record<HuntActionName, ToolbarAction> = {
    ...useStatusActions(hunt),
    track: {
      label: "Live Tracker",
      icon: "pulse",
      onPress: () => navigation.navigate("LiveTracker", { huntId }),
    },
    sell: {
      label: "Sell",
      icon: "ticket-outline",
      onPress: () =>
        navigation.navigate(
          "Tabs",
          { screen: "Register", params: { huntId } },
          { pop: true },
        ),
    },
    edit: {
      label: "Edit",
      icon: "create-outline",
      onPress: () => navigation.navigate("HuntEditor", { huntId }),
    },
    duplicate: {
      label: "Duplicate",
      icon: "copy-outline",
      onPress: () => setOpenSheet("duplicate"),
    },
    suspend: {
      label: "Suspend",
      icon: "hand-left-outline",
      isDestructive: true,
      onPress: () => setOpenSheet("suspend"),
    },
    liftSuspension: {
      label: "Lift suspension",
      icon: "lock-open-outline",
      onPress: () =>
        runAction(() => liftSuspension({ huntId }).unwrap(), {
          successMessage: "Suspension lifted",
        }),
    },
    delete: {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => runAction(deleteAndGoBack, DELETE_OPTIONS),
    },
  };
  const [primaryAction, ...otherActions] = getHuntActionNames(hunt, role).map(
    (name) => actionsByName[name],
  );

  return (
    <>
      {primaryAction && <Button {...primaryAction} />}
      <ActionToolbar actions={otherActions} />
      {openSheet === "duplicate" && (
        <DuplicateHuntSheet hunt={hunt} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "suspend" && (
        <ReasonSheet
          title="Suspend this hunt"
          explanation="Sales, joining and play stop until a Director lifts the suspension. Staff see the reason."
          submitLabel="Suspend hunt"
          successMessage="Hunt suspended"
          onSubmit={(suspendHuntRequest) =>
            suspendHunt({ huntId, suspendHuntRequest }).unwrap()
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
