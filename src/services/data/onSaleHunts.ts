import {
  generatedApi,
  type HuntResponse,
  type ListHuntsApiArg,
  type ListHuntsApiResponse,
} from "./generatedApi";
import { isHuntOnSale, OPEN_HUNT_STATUSES } from "./huntStatus";
import { MAX_PAGE_SIZE } from "./pagedQuery";

/** Keeps only what the Register shows, so that a Director's whole list fits in the read cache. */
function pickRegisterFields(hunt: HuntResponse) {
  return {
    id: hunt.id,
    name: hunt.name,
    status: hunt.status,
    locationName: hunt.locationName,
    timezone: hunt.timezone,
    startsAt: hunt.startsAt,
    endsAt: hunt.endsAt,
    priceCents: hunt.priceCents,
    currency: hunt.currency,
    currencyDecimals: hunt.currencyDecimals,
    remainingCapacity: hunt.remainingCapacity,
  };
}

export type OnSaleHunt = ReturnType<typeof pickRegisterFields>;

export const onSaleHuntsApi = generatedApi.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (builder) => ({
    /** Reads every page, because any of these hunts may have to be sold offline. */
    listOnSaleHunts: builder.query<OnSaleHunt[], void>({
      providesTags: ["hunts"],
      async queryFn(_argument, _api, _options, sendQuery) {
        const hunts: HuntResponse[] = [];
        let cursor: ListHuntsApiArg["cursor"];
        do {
          const params = {
            status: OPEN_HUNT_STATUSES,
            limit: MAX_PAGE_SIZE,
            cursor,
          };
          const { data, error } = await sendQuery({ url: "/hunts", params });
          if (error) {
            return { error };
          }
          const page = data as ListHuntsApiResponse;
          hunts.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: hunts.filter(isHuntOnSale).map(pickRegisterFields) };
      },
    }),
  }),
});

export const { useListOnSaleHuntsQuery } = onSaleHuntsApi;
