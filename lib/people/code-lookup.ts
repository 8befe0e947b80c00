import { useQuery } from "@tanstack/react-query";
import { peopleApi } from "@shared/people/api";
import { canonicalCode, JOIN_CODE_LENGTH } from "@shared/people/codes";
import { failedWith, messageOf, RequestError } from "../api/errors";
import { request, type Reply } from "../api/request";

export type JoinOffer = Reply<typeof peopleApi.previewJoin> & { code: string };

/** Someone who was sent a link may well paste the whole of it. */
export const codeIn = (typed: string) => /\/c\/([\w-]+)/.exec(typed)?.[1] ?? typed;

/** A code's length tells which kind it is. A wrong one is an error of the field `code`. */
export async function lookUpCode(typed: string): Promise<{ code: string; join?: JoinOffer }> {
  const body = { code: canonicalCode(typed) };
  try {
    if (body.code.length === JOIN_CODE_LENGTH) {
      return { ...body, join: { ...body, ...(await request(peopleApi.previewJoin, { body })) } };
    }
    await request(peopleApi.previewClaim, { body });
    return body;
  } catch (error) {
    if (!failedWith(error, "link_invalid")) throw error;
    throw new RequestError({ code: "invalid", message: messageOf(error), fields: { code: messageOf(error) } });
  }
}

/** Kept nowhere, since its key holds the code. */
export const useClaimOffer = (code: string) =>
  useQuery({
    queryKey: ["claim", code],
    queryFn: () => request(peopleApi.previewClaim, { body: { code } }),
    meta: { transient: true },
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
