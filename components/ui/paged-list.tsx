import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "@/lib/network/online";
import { Button } from "./button";
import { scrolledByKeys } from "./keyboard";
import { isReadable, QueryFallback, type Loadable } from "./query-state";
import { Spinner } from "./spinner";

interface Pages<Item> extends Loadable<unknown> {
  items: Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(options: { cancelRefetch: boolean }): Promise<unknown>;
}

interface Props<Item> extends Pick<FlashListProps<Item>, "getItemType" | "extraData"> {
  /** From usePagedList. To show other rows, such as day headings, pass `{...list, items: rows}`. */
  list: Pages<Item>;
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement | null;
  empty: ReactElement;
  header?: ReactElement;
}

export function PagedList<Item>({ list, keyOf, renderItem, empty, header, ...rest }: Props<Item>) {
  const { t } = useTranslation();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const readable = isReadable(list);

  async function loadMore() {
    if (!list.hasNextPage) return;
    await list.fetchNextPage({ cancelRefetch: false });
  }

  async function pull() {
    setPulled(true);
    await list.refetch();
    setPulled(false);
  }

  return (
    <FlashList
      {...rest}
      {...scrolledByKeys}
      data={readable ? list.items : []}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pulled && online}
      onRefresh={online ? pull : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={readable ? empty : <QueryFallback query={list} />}
      ListFooterComponent={
        <View className="items-center p-4">
          {list.isFetchingNextPage ? (
            <Spinner />
          ) : (
            readable && list.hasNextPage && <Button compact variant="plain" label={t("showMore")} onPress={loadMore} />
          )}
        </View>
      }
    />
  );
}
