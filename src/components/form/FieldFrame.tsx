import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { layout } from "../../theme/layout";
import AppText from "../ui/AppText";
import IconText from "../ui/IconText";
import type { FieldError } from "./validators";

export type FieldProps = { name: string; label: string; hint?: string };

type Props = PropsWithChildren<{
  label: string;
  hint?: string;
  error: FieldError;
}>;

/** Puts the label above a control, and its error or hint below. */
export default function FieldFrame({ label, hint, error, children }: Props) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={layout.tightStack}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <View accessible role="alert">
          <IconText icon="alert-circle" text={error} color="danger" />
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
