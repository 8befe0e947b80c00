import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./empty-state";
import { OpenerField, type FieldProps } from "./field";
import { Icon } from "./icon";
import { ListRow } from "./list-row";
import type { Option } from "./options";
import { isReadable, QueryFallback, type Loadable } from "./query-state";
import { Sheet } from "./sheet";
import { SearchField } from "./text-field";

const SEARCH_FROM = 8;

const folded = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/_/g, " ")
    .toLowerCase();

interface Choices<Value> {
  options: Option<Value>[];
  /** For options that the server searches and pages: what is typed, and the list that they come from. */
  remote?: {
    search: string;
    onSearch(search: string): void;
    list: Loadable<unknown> & { hasNextPage?: boolean; fetchNextPage?(): unknown };
  };
}

interface SheetProps<Value> extends Choices<Value> {
  title: string;
  value?: Value | null;
  onChoose(option: Option<Value>): void;
  onClose(): void;
}

function SelectSheet<Value extends string>({ title, options, remote, value, onChoose, onClose }: SheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const matches = remote
    ? options
    : options.filter(({ label, detail = "" }) => folded(`${label} ${detail}`).includes(folded(search.trim())));
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      {(remote || options.length >= SEARCH_FROM) && (
        <SearchField className="mx-4 mb-2" value={remote?.search ?? search} onChange={remote?.onSearch ?? setSearch} />
      )}
      <FlashList
        data={matches}
        extraData={value}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => remote?.list.hasNextPage && remote.list.fetchNextPage?.()}
        ListEmptyComponent={
          remote && !isReadable(remote.list) ? (
            <QueryFallback query={remote.list} />
          ) : (
            <EmptyState icon="search-off" title={t("noMatches")} />
          )
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            detail={item.detail}
            chevron={false}
            trailing={item.value === value && <Icon name="check" color="primary" />}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </Sheet>
  );
}

interface Props<Value> extends FieldProps<Value>, Choices<Value> {
  placeholder?: string;
  /** The first value's label, when it may not be among the loaded options. */
  valueLabel?: string;
}

export function SelectField<Value extends string>({
  options,
  remote,
  value,
  valueLabel,
  onChange,
  ...frame
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option<Value>>();
  const shown = [...options, picked].find((option) => option?.value === value)?.label ?? valueLabel;

  function close() {
    setOpen(false);
    remote?.onSearch("");
  }

  function choose(option: Option<Value>) {
    setPicked(option);
    onChange(option.value);
    close();
  }

  return (
    <>
      <OpenerField {...frame} shown={shown} onPress={() => setOpen(true)} />
      {open && <SelectSheet title={frame.label} {...{ options, remote, value }} onChoose={choose} onClose={close} />}
    </>
  );
}
