import FieldFrame from "../../../components/form/FieldFrame";
import { useFormField } from "../../../components/form/useFormField";
import ListRow from "../../../components/list/ListRow";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import type { UnlockCodeResponse } from "../../../services/data/generatedApi";
import { toggleItem } from "../../../utils/arrays";
import { formatCodeLabel } from "../../../utils/unlockCodes";

type CheckboxRowProps = {
  title: string;
  /** Replaces `title` for a screen reader. */
  accessibilityTitle?: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
};

function CheckboxRow({
  title,
  accessibilityTitle = title,
  description,
  isChecked,
  onPress,
}: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={[accessibilityTitle, description].filter(Boolean).join(". ")}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <ListRow
        title={title}
        description={description}
        leading={
          <Icon
            name={isChecked ? "checkbox" : "square-outline"}
            size="lg"
            color={isChecked ? "brand" : "muted"}
          />
        }
      />
    </Touchable>
  );
}

type Props = { codes: UnlockCodeResponse[] };

const LABEL = "Tickets";

/** Edits `codeIds`, the tickets to refund. */
export default function TicketsField({ codes }: Props) {
  const {
    value: codeIds,
    setValue,
    error,
  } = useFormField<string[]>("codeIds", LABEL);
  const areAllChecked = codeIds.length === codes.length;
  return (
    <FieldFrame
      label={LABEL}
      hint="A refunded code stops working, and its place can be sold again."
      error={error}
    >
      {codes.length > 1 && (
        <CheckboxRow
          title={`All ${codes.length} tickets`}
          isChecked={areAllChecked}
          onPress={() =>
            setValue(areAllChecked ? [] : codes.map(({ id }) => id))
          }
        />
      )}
      {codes.map(({ id, code, status }) => (
        <CheckboxRow
          key={id}
          title={code}
          accessibilityTitle={formatCodeLabel(code)}
          description={
            status === "redeemed"
              ? "Used: a refund ends this player's hunt"
              : undefined
          }
          isChecked={codeIds.includes(id)}
          onPress={() => setValue(toggleItem(codeIds, id))}
        />
      ))}
    </FieldFrame>
  );
}
