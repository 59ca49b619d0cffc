import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../../theme/colors";
import { layout } from "../../theme/layout";
import AppText from "./AppText";
import Card from "./Card";
import type { IconName } from "./Icon";
import IconTile from "./IconTile";

type Props = PropsWithChildren<{
  title: string;
  icon: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}>;

export default function Section({
  title,
  icon,
  tone,
  trailing,
  children,
}: Props) {
  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="heading" style={layout.fill}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
