import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useId, useMemo } from "react";
import type { Endpoint } from "@shared/api/endpoint";
import { MINUTE } from "@shared/durations";
import type { Topic } from "@shared/socket/events";
import { sendRequest, type LooseParts, type PartsArgument, type Reply, type RequestParts } from "../api/request";
import { showFailure } from "../feedback/toast";
import { refreshTopics } from "./client";

interface ReadOptions {
  enabled?: boolean;
  /** For a search: it is not stored for offline use, and the last results stay while the next ones load. */
  transient?: boolean;
  refetchInterval?: number;
}

type Read = ReadOptions & Pick<LooseParts, "params" | "query">;

const keyOf = (topic: Topic, { path }: Endpoint, { params, query }: Read = {}) => [
  topic,
  path,
  { ...params, ...query },
];

const readOptions = ({ enabled, transient, refetchInterval }: Read) => ({
  enabled,
  refetchInterval,
  ...(transient && { meta: { transient }, gcTime: MINUTE, placeholderData: keepPreviousData }),
});

/** One reply of a GET endpoint, loaded again whenever its topic changes. */
export function useRecord<E extends Endpoint>(topic: Topic, endpoint: E, ...[parts]: PartsArgument<E, ReadOptions>) {
  const read = (parts ?? {}) as Read;
  return useQuery<Reply<E>>({
    queryKey: keyOf(topic, endpoint, read),
    queryFn: ({ signal }) => sendRequest(endpoint, { params: read.params, query: read.query, signal }),
    ...readOptions(read),
  });
}

type ItemOf<E extends Endpoint> = Reply<E> extends { items: (infer Item)[] } ? Item : never;
type Page<E extends Endpoint> = Reply<E> & { items: ItemOf<E>[]; nextCursor: string | null };

/** A list endpoint, page by page. `items` holds all that has been loaded. */
export function usePagedList<E extends Endpoint>(topic: Topic, endpoint: E, ...[parts]: PartsArgument<E, ReadOptions>) {
  const read = (parts ?? {}) as Read;
  const list = useInfiniteQuery({
    queryKey: [...keyOf(topic, endpoint, read), "pages"],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest(endpoint, { params: read.params, query: { ...read.query, cursor }, signal }) as Promise<Page<E>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    ...readOptions(read),
  });
  const items = useMemo(() => list.data?.pages.flatMap((page): ItemOf<E>[] => page.items) ?? [], [list.data]);
  return { ...list, items };
}

interface WriteOptions<E extends Endpoint> {
  /** The write stays pending until these have been loaded again. */
  refreshes?: Topic[];
  onSuccess?(reply: Reply<E>, parts: RequestParts<E>): void;
  /** In place of the toast that shows a failure. */
  onError?(error: Error): void;
}

/** A write outside a form: `write.mutate({params, body})`. */
export const useWrite = <E extends Endpoint>(endpoint: E, { refreshes = [], ...on }: WriteOptions<E> = {}) =>
  useMutation<Reply<E>, Error, RequestParts<E>>({
    // Its writes are sent one after another, so that a slow one cannot undo those that follow it.
    scope: { id: useId() },
    mutationFn: (parts) => sendRequest(endpoint, parts as LooseParts),
    onSuccess: async (reply, parts) => {
      await refreshTopics(...refreshes);
      on.onSuccess?.(reply, parts);
    },
    onError: (error) => (on.onError ?? showFailure)(error),
  });
