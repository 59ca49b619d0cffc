import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import AppText from "../components/ui/AppText";
import Icon from "../components/ui/Icon";
import Touchable from "../components/ui/Touchable";
import { createThemedStyles } from "../context/PaletteContext";
import { useTabBarOffset } from "../hooks/useBottomInset";
import { radii, shadows, sizes, spacing } from "../theme/metrics";
import type { TabParams } from "../types/routes";

const TAB_ICONS = {
  Dashboard: "stats-chart",
  Hunts: "map",
  Review: "checkmark-done-circle",
  Register: "ticket",
  More: "ellipsis-horizontal-circle",
} as const;

const MAX_BADGE_COUNT = 99;

// Five labels share a fixed width, so they do not scale. iOS enlarges one on a long press.
export default function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarBadge = 0 } =
          descriptors[route.key]?.options ?? {};
        const badgeCount = Number(tabBarBadge);
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParams];
        const color = isSelected ? "brand" : "muted";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              badgeCount > 0 ? `${title}, ${badgeCount} waiting` : title
            }
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View
              style={[styles.iconPill, isSelected && styles.selectedIconPill]}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={color}
              />
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <AppText
                    variant="caption"
                    color="onFill"
                    allowFontScaling={false}
                  >
                    {badgeCount > MAX_BADGE_COUNT
                      ? `${MAX_BADGE_COUNT}+`
                      : badgeCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant="caption"
              color={color}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBar,
    flexDirection: "row",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  iconPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIconPill: { backgroundColor: colors.brandTint },
  badge: {
    position: "absolute",
    top: -spacing.xs / 2,
    right: 0,
    minWidth: spacing.lg,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brandFill,
  },
}));
