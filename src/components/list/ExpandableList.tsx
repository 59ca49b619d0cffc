import { useState, type ReactElement } from "react";
import Button from "../ui/Button";

type Props<Item> = {
  items: Item[];
  /** Names the items for a screen reader, such as "locations". */
  pluralName: string;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
};

export const INITIAL_ITEM_COUNT = 5;
const ADDED_ITEM_COUNT = 20;

/** Renders only the first `items` of a list that shares its screen with other content. */
export default function ExpandableList<Item>({
  items,
  pluralName,
  renderItem,
}: Props<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label="Show more"
          accessibilityLabel={`Show more ${pluralName}`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + ADDED_ITEM_COUNT)}
        />
      )}
    </>
  );
}
