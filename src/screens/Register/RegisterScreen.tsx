import Screen from "../../components/ui/Screen";

export default function RegisterScreen() {
  return <Screen title="Register" />;
}
