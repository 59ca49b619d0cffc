import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import Notice from "./Notice";

type Props = { message: string | undefined };

/** Shows and announces `message`. Renders nothing without one. */
export default function ErrorNotice({ message }: Props) {
  useAnnouncement(message);
  return message ? (
    <View accessible role="alert">
      <Notice tone="danger" message={message} />
    </View>
  ) : null;
}
