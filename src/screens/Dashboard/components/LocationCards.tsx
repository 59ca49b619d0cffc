import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import ExpandableList, {
  INITIAL_ITEM_COUNT,
} from "../../../components/list/ExpandableList";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import IconButton from "../../../components/ui/IconButton";
import IconTile from "../../../components/ui/IconTile";
import OptionSheet from "../../../components/ui/OptionSheet";
import Touchable from "../../../components/ui/Touchable";
import type {
  LocationFigures,
  PeriodDays,
} from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import FigureGrid from "./FigureGrid";

type Props = { locations: LocationFigures[]; days: PeriodDays };

export default function LocationCards({ locations, days }: Props) {
  const navigation = useNavigation();
  const [isSearching, setIsSearching] = useState(false);

  function openLocation(locationId: string): void {
    navigation.navigate("LocationAnalytics", { locationId, days });
  }

  return (
    <>
      <View style={layout.row}>
        <AppText
          role="heading"
          variant="overline"
          color="secondary"
          style={layout.fill}
        >
          Locations, most visited first
        </AppText>
        {locations.length > INITIAL_ITEM_COUNT && (
          <IconButton
            label="Find a location"
            icon="search"
            color="brand"
            onPress={() => setIsSearching(true)}
          />
        )}
      </View>
      <ExpandableList
        items={[...locations].sort(
          (first, second) => second.visits - first.visits,
        )}
        pluralName="locations"
        renderItem={(location) => (
          <Touchable
            key={location.locationId}
            onPress={() => openLocation(location.locationId)}
          >
            <Card>
              <View style={layout.row}>
                <IconTile icon="location-outline" />
                <AppText
                  variant="heading"
                  numberOfLines={3}
                  style={layout.fill}
                >
                  {location.locationName}
                </AppText>
                <Icon name="chevron-forward" size="sm" />
              </View>
              <FigureGrid figures={location} currency={location} />
            </Card>
          </Touchable>
        )}
      />
      {isSearching && (
        <OptionSheet
          title="Find a location"
          options={locations.map(({ locationId, locationName }) => ({
            value: locationId,
            label: locationName,
          }))}
          selectedValues={[]}
          onSelect={openLocation}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
