import { useNavigation } from "@react-navigation/native";
import ListRow from "../../components/list/ListRow";
import AppText from "../../components/ui/AppText";
import IconTile from "../../components/ui/IconTile";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { useDependencies } from "../../context/DependenciesContext";
import { useProfile } from "../../context/ProfileContext";
import { layout } from "../../theme/layout";
import AppearanceRow from "./components/AppearanceRow";
import MenuGroup from "./components/MenuGroup";
import ProfileCard from "./components/ProfileCard";
import SignOutButton from "./components/SignOutButton";

export default function MoreScreen() {
  const navigation = useNavigation();
  const { appVersion } = useDependencies();
  const isDirector = useProfile().role === "director";
  return (
    <Screen title="More">
      <ScrollContent>
        <ProfileCard />
        <MenuGroup title="Sales">
          <ListRow
            title="Sales history"
            leading={<IconTile icon="receipt-outline" />}
            onPress={() => navigation.navigate("SalesHistory")}
          />
          <ListRow
            title="Register shift"
            leading={<IconTile icon="cash-outline" tone="success" />}
            onPress={() => navigation.navigate("Shift")}
          />
          {isDirector && (
            <ListRow
              title="Sales Report"
              leading={<IconTile icon="document-text-outline" tone="info" />}
              onPress={() => navigation.navigate("SalesReport")}
            />
          )}
        </MenuGroup>
        {isDirector && (
          <MenuGroup title="Company">
            <ListRow
              title="Staff"
              leading={<IconTile icon="people-outline" tone="info" />}
              onPress={() => navigation.navigate("Staff")}
            />
            <ListRow
              title="Locations"
              leading={<IconTile icon="location-outline" />}
              onPress={() => navigation.navigate("Locations")}
            />
            <ListRow
              title="Operations"
              leading={<IconTile icon="pulse-outline" tone="warning" />}
              onPress={() => navigation.navigate("Operations")}
            />
          </MenuGroup>
        )}
        <MenuGroup title="Settings">
          <AppearanceRow />
          <ListRow
            title="Change password"
            leading={<IconTile icon="key-outline" tone="neutral" />}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        </MenuGroup>
        <SignOutButton />
        <AppText variant="detail" color="muted" style={layout.centeredText}>
          Huntdesk {appVersion}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
