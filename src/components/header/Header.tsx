import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors } from "../../theme/colors";
import { layout } from "../../theme/layout";
import { sizes, spacing } from "../../theme/metrics";
import AppText from "../ui/AppText";
import IconButton, { type Action } from "../ui/IconButton";
import ContourLines from "./ContourLines";

type Props = { title: string; subtitle?: string; actions?: Action[] };

const BRAND_EDGE_WIDTH = 3;

export default function Header({ title, subtitle, actions = [] }: Props) {
  const navigation = useNavigation();
  const route = useRoute();
  const hasBackButton = useNavigationState(
    (state) => state.type === "stack" && state.routes[0]?.key !== route.key,
  );
  const paddingTop = useSafeAreaInsets().top;
  // Equal side widths keep the title centered.
  const sideStyle = [
    styles.side,
    { width: sizes.touchTarget * Math.max(1, actions.length) },
  ];
  return (
    <View style={[styles.header, { paddingTop }]}>
      <ContourLines />
      <View style={styles.bar}>
        <View style={sideStyle}>
          {hasBackButton && (
            <IconButton
              label="Back"
              icon="arrow-back"
              color="onFill"
              onPress={navigation.goBack}
            />
          )}
        </View>
        <View style={layout.fill}>
          <AppText
            role="heading"
            variant="heading"
            color="onFill"
            numberOfLines={1}
            style={layout.centeredText}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="overline"
              color="headerSubtitle"
              numberOfLines={1}
              style={layout.centeredText}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={sideStyle}>
          {actions.map((action) => (
            <IconButton key={action.label} {...action} color="onFill" />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: BRAND_EDGE_WIDTH,
    borderBottomColor: fixedColors.brandFill,
    backgroundColor: fixedColors.header,
  },
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs,
  },
  side: { flexDirection: "row" },
});
