import { isDraft, original, type Draft } from "@reduxjs/toolkit";
import { generatedApi } from "../data/generatedApi";
import { mergeRanking } from "./ranking";

/** Reading rows through an Immer draft, which may be nested, would create a proxy for each. */
function unwrapDraft<Value>(value: Value): Value {
  return isDraft(value) ? unwrapDraft(original(value as Draft<Value>)) : value;
}

/** Responses and live messages both enter the cache through `merge`, so neither undoes the other. */
export const rankingApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listParticipants: {
      merge(cachedPage, { items }) {
        cachedPage.items = mergeRanking(unwrapDraft(cachedPage).items, items);
      },
    },
  },
});
