import { useNavigation } from "@react-navigation/native";
import ListCard from "../../../components/list/ListCard";
import IconText from "../../../components/ui/IconText";
import type { LocationResponse } from "../../../services/data/generatedApi";

type Props = { location: LocationResponse };

export default function LocationCard({ location }: Props) {
  const navigation = useNavigation();
  const { id, name, lat, lng, timezone, currency } = location;
  return (
    <ListCard
      title={name}
      badge={{ label: currency, tone: "info" }}
      onPress={() => navigation.navigate("LocationEditor", { locationId: id })}
    >
      <IconText icon="time-outline" text={timezone} />
      <IconText icon="location-outline" text={`${lat}, ${lng}`} />
    </ListCard>
  );
}
