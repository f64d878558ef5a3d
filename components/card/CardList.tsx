import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "../../constants/spacing";

const ESTIMATED_CARD_HEIGHT = 154;

type CardListProps<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  header?: ReactElement;
  onEndReached?: () => void;
};

/** A virtualized column of cards. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  header,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  return (
    <LegendList
      data={items}
      // LegendList renders a card again only when its item or `extraData` changes.
      extraData={renderCard}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      recycleItems={false}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingBottom: GAP },
});
