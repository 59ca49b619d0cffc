import { useState } from "react";
import ListFilters from "../../components/list/ListFilters";
import QueryList from "../../components/list/QueryList";
import EmptyView from "../../components/ui/EmptyView";
import FloatingButton from "../../components/ui/FloatingButton";
import Screen from "../../components/ui/Screen";
import SearchBox from "../../components/ui/SearchBox";
import { useListLocationsQuery } from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import { matchesSearch } from "../../utils/search";
import LocationCard from "./components/LocationCard";

export default function LocationsScreen({
  navigation,
}: StackScreenProps<"Locations">) {
  const [search, setSearch] = useState("");
  const locations = useListLocationsQuery();
  const matches = locations.currentData?.items.filter(({ name }) =>
    matchesSearch(name, search),
  );
  return (
    <Screen title="Locations" subtitle="Where hunts run">
      <ListFilters>
        <SearchBox
          label="Search locations"
          value={search}
          onChange={setSearch}
        />
      </ListFilters>
      <QueryList
        query={{ ...locations, currentData: matches && { items: matches } }}
        renderItem={(location) => <LocationCard location={location} />}
        emptyView={
          search ? (
            <EmptyView
              icon="search"
              title="No locations match"
              message="Try another name."
            />
          ) : (
            <EmptyView
              icon="location-outline"
              title="No locations yet"
              message="Tap Add to set up the first place where your hunts run."
            />
          )
        }
      />
      <FloatingButton
        label="Add"
        icon="add"
        onPress={() => navigation.navigate("LocationEditor")}
      />
    </Screen>
  );
}
