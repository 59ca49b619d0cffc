import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import { useProfile } from "../../../context/ProfileContext";
import { fixedColors } from "../../../theme/colors";
import { layout } from "../../../theme/layout";
import { radii, spacing } from "../../../theme/metrics";
import { STAFF_ROLES } from "../../../services/data/staffRoles";

export default function ProfileCard() {
  const { name, email, role } = useProfile();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.avatar}>
        <Icon name="person" size="lg" color="onFill" />
      </View>
      <View style={layout.fill}>
        <AppText variant="overline" color="headerAccent">
          {STAFF_ROLES[role].label}
        </AppText>
        <AppText variant="title" color="onFill" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="detail" color="headerSubtitle">
          {email}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    backgroundColor: fixedColors.header,
    backgroundImage: `linear-gradient(120deg, ${fixedColors.header}, ${fixedColors.headerRaised})`,
  },
  avatar: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.brandFill,
  },
});
