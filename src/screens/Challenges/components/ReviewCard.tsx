import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Card from "../../../components/ui/Card";
import {
  CHALLENGE_TYPES,
  formatTypeAndXp,
} from "../../../components/ui/challengeBadges";
import Icon from "../../../components/ui/Icon";
import IconText from "../../../components/ui/IconText";
import IconTile from "../../../components/ui/IconTile";
import Touchable from "../../../components/ui/Touchable";
import { createThemedStyles } from "../../../context/PaletteContext";
import type { ChallengeResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";

type Props = {
  challenge: ChallengeResponse;
  isSelecting: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onToggleSelection: () => void;
  onApprove: () => void;
  onReject: () => void;
};

export default function ReviewCard({
  challenge,
  isSelecting,
  isSelected,
  isDisabled,
  onToggleSelection,
  onApprove,
  onReject,
}: Props) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityHint={
          isSelecting ? undefined : "Long-press to select several"
        }
        onPress={isSelecting ? onToggleSelection : undefined}
        onLongPress={onToggleSelection}
        style={layout.stack}
      >
        <View style={layout.row}>
          <IconTile icon={CHALLENGE_TYPES[challenge.type].icon} />
          <View style={layout.fill}>
            <AppText variant="heading">{challenge.title}</AppText>
            <AppText variant="label" color="brand">
              {formatTypeAndXp(challenge)}
            </AppText>
          </View>
          {isSelecting && (
            <Icon
              name={isSelected ? "checkbox" : "square-outline"}
              size="lg"
              color="brand"
            />
          )}
        </View>
        {challenge.instructions !== "" && (
          <AppText>{challenge.instructions}</AppText>
        )}
        <View style={layout.tightStack}>
          {challenge.answer !== null && (
            <IconText
              icon="key-outline"
              text={`Answer: ${challenge.answer}`}
              color="text"
            />
          )}
          <IconText icon="map-outline" text={challenge.huntName} />
          <IconText icon="flag-outline" text={challenge.stopTitle} />
          <IconText icon="person-outline" text={challenge.authorName} />
        </View>
      </Touchable>
      {!isSelecting && (
        <ButtonRow>
          <Button
            label="Reject"
            accessibilityLabel={`Reject ${challenge.title}`}
            icon="close"
            variant="secondaryDanger"
            isDisabled={isDisabled}
            onPress={onReject}
          />
          <Button
            label="Approve"
            accessibilityLabel={`Approve ${challenge.title}`}
            icon="checkmark"
            variant="success"
            isDisabled={isDisabled}
            onPress={onApprove}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.surface },
  selectedCard: {
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
