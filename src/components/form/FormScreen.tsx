import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useActionRunner } from "../../hooks/useActionRunner";
import { useIsOnline } from "../../store/hooks";
import { showToast } from "../../utils/toast";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import type { Action } from "../ui/IconButton";
import Notice from "../ui/Notice";
import Screen, { type ScreenProps } from "../ui/Screen";
import ApiForm, { type ApiFormOptions } from "./ApiForm";
import DiscardGuard from "./DiscardGuard";
import FieldErrorSummary from "./FieldErrorSummary";
import FormErrorNotice from "./FormErrorNotice";
import { ReadOnlyContext } from "./ReadOnlyContext";

type Submission<Values, Result> = {
  submitLabel?: string;
  successMessage: string;
  onSubmit: (values: Values) => Promise<Result>;
};

type Deletion = {
  recordName: string;
  consequence: string;
  onDelete: () => Promise<unknown>;
};

type Props<Values, Result> = Omit<ApiFormOptions<Values>, "onSubmit"> &
  Submission<Values, Result> &
  Pick<ScreenProps, "title" | "subtitle" | "children"> & {
    /** Adds a second submit button. */
    alternativeSubmission?: Submission<Values, Result>;
    /** Adds a delete button to the header. */
    deletion?: Deletion;
    /** Makes the form read-only, and replaces its buttons. */
    readOnlyReason?: string;
    onDirtyChange?: (isDirty: boolean) => void;
    /** Leaves the screen after a save. The default goes back. */
    onSaved?: (result: Result) => void;
  };

/** An editor: Save at the bottom, read-only while offline, and a guard for unsaved changes. */
export default function FormScreen<Values extends object, Result>(
  props: Props<Values, Result>,
) {
  const navigation = useNavigation();
  const {
    title,
    subtitle,
    alternativeSubmission,
    deletion,
    readOnlyReason,
    onSaved = () => navigation.goBack(),
  } = props;
  const isOnline = useIsOnline();
  const isReadOnly = !isOnline || readOnlyReason !== undefined;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { runAction } = useActionRunner();
  const pressedSubmission = useRef<Submission<Values, Result>>(props);
  // Navigation waits for the render that turns the discard guard off.
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  async function submitValues(values: Values): Promise<void> {
    const { onSubmit, successMessage } = pressedSubmission.current;
    const result = await onSubmit(values);
    showToast("success", successMessage);
    setExit({ navigate: () => onSaved(result) });
  }

  function buildDeleteAction({
    recordName,
    consequence,
    onDelete,
  }: Deletion): Action {
    const confirmation = {
      title: `Delete this ${recordName}?`,
      message: `${consequence} This can't be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    };
    return {
      label: `Delete ${recordName}`,
      icon: "trash-outline",
      onPress: async () => {
        if (
          await runAction(onDelete, {
            confirmation,
            successMessage: `The ${recordName} was deleted`,
          })
        ) {
          setExit({ navigate: () => navigation.goBack() });
        }
      },
    };
  }

  function renderFooter(handleSubmit: () => void, isSubmitting?: boolean) {
    const submissions = alternativeSubmission
      ? [alternativeSubmission, props]
      : [props];
    return (
      <>
        {/* Above the keyboard of a small phone, these would cover the field. */}
        {!isKeyboardVisible && (
          <>
            <FormErrorNotice />
            <FieldErrorSummary />
          </>
        )}
        <ButtonRow>
          {submissions.map((submission) => (
            <Button
              key={submission.successMessage}
              label={submission.submitLabel ?? "Save"}
              variant={submission === props ? "primary" : "secondary"}
              isBusy={isSubmitting}
              isDisabled={!isOnline || exit !== null}
              onPress={() => {
                pressedSubmission.current = submission;
                Keyboard.dismiss();
                handleSubmit();
              }}
            />
          ))}
        </ButtonRow>
      </>
    );
  }

  return (
    <ApiForm<Values> {...props} onSubmit={submitValues}>
      {({ handleSubmit, submitting }) => (
        <Screen
          title={title}
          subtitle={subtitle}
          actions={deletion && !isReadOnly ? [buildDeleteAction(deletion)] : []}
          offlineMessage="Offline — read-only until you reconnect"
          footer={
            readOnlyReason ? (
              <Notice
                tone="neutral"
                icon="lock-closed"
                message={readOnlyReason}
              />
            ) : (
              renderFooter(handleSubmit, submitting)
            )
          }
        >
          <DiscardGuard
            isEnabled={exit === null}
            onDirtyChange={props.onDirtyChange}
          />
          <ReadOnlyContext value={isReadOnly}>{props.children}</ReadOnlyContext>
        </Screen>
      )}
    </ApiForm>
  );
}
