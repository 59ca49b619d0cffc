import Screen from "../../components/ui/Screen";

export default function DashboardScreen() {
  return <Screen title="Dashboard" />;
}
