import Screen from "../../components/ui/Screen";

export default function MoreScreen() {
  return <Screen title="More" />;
}
