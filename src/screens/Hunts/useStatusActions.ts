import type { ToolbarAction } from "../../components/ui/ActionToolbar";
import { useActionRunner } from "../../hooks/useActionRunner";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import {
  useArchiveHuntMutation,
  useEndHuntMutation,
  usePauseHuntMutation,
  usePublishHuntMutation,
  useResumeHuntMutation,
  type HuntDetailResponse,
} from "../../services/data/generatedApi";
import type { StatusActionName } from "./huntRules";

const STATUS_ACTION_TEXTS = {
  publish: {
    label: "Publish",
    icon: "rocket-outline",
    successMessage: "Hunt published",
  },
  pause: {
    label: "Pause",
    icon: "pause-circle-outline",
    successMessage: "Hunt paused",
  },
  resume: {
    label: "Resume",
    icon: "play-circle-outline",
    successMessage: "Hunt resumed",
  },
  end: {
    label: "End",
    icon: "stop-circle-outline",
    successMessage: "Hunt ended",
    confirmation: {
      title: "End this hunt?",
      message: "Play and ticket sales stop now. This can't be undone.",
      confirmLabel: "End hunt",
      isDestructive: true,
    },
  },
  archive: {
    label: "Archive",
    icon: "archive-outline",
    successMessage: "Hunt archived",
    confirmation: {
      title: "Archive this hunt?",
      message:
        "Players lose access to it. Its sales and figures are kept. This can't be undone.",
      confirmLabel: "Archive hunt",
    },
  },
} as const;

const PUBLISH_CONFIRMATION = {
  title: "Publish this hunt?",
  message: "Tickets go on sale now, and it can't go back to being a draft.",
  confirmLabel: "Publish hunt",
};

/** Returns the buttons that change a hunt's status. Those that cannot be undone ask first. */
export function useStatusActions(
  hunt: HuntDetailResponse,
): Record<StatusActionName, ToolbarAction> {
  const { isRunning, runAction } = useActionRunner();
  const { isTapBlocked, blockTaps } = useDoubleTapGuard();
  const [publishHunt] = usePublishHuntMutation();
  const [pauseHunt] = usePauseHuntMutation();
  const [resumeHunt] = useResumeHuntMutation();
  const [endHunt] = useEndHuntMutation();
  const [archiveHunt] = useArchiveHuntMutation();
  const mutations = {
    publish: publishHunt,
    pause: pauseHunt,
    resume: resumeHunt,
    end: endHunt,
    archive: archiveHunt,
  };

  function buildAction(name: StatusActionName): ToolbarAction {
    const { label, icon, ...options } = STATUS_ACTION_TEXTS[name];
    // A blocked draft skips the question, since the server refuses it with the reasons.
    const confirmation =
      name === "publish" && hunt.publishBlockers.length === 0
        ? PUBLISH_CONFIRMATION
        : undefined;
    return {
      label,
      icon,
      isDisabled: isRunning || isTapBlocked,
      onPress: () => {
        blockTaps();
        runAction(() => mutations[name]({ huntId: hunt.id }).unwrap(), {
          confirmation,
          ...options,
        });
      },
    };
  }

  return {
    publish: buildAction("publish"),
    pause: buildAction("pause"),
    resume: buildAction("resume"),
    end: buildAction("end"),
    archive: buildAction("archive"),
  };
}
