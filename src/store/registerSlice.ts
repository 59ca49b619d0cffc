import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SaleResponse } from "../services/data/generatedApi";
import { onSaleHuntsApi } from "../services/data/onSaleHunts";
import { signedOut } from "./authSlice";

type Allocation = {
  huntId: string;
  ticketCount: number;
  /** A request for the hunts started after the sale, so its response will count these tickets. */
  isInNextResponse: boolean;
};

type RegisterState = {
  huntIdsByStaffId: Record<string, string>;
  /** This phone's confirmed sales that the cached hunts do not count yet, by `clientRef`. */
  uncountedAllocations: Record<string, Allocation>;
};

const initialState: RegisterState = {
  huntIdsByStaffId: {},
  uncountedAllocations: {},
};

const { createSale, recordPaymentResult, listOnSaleHunts } =
  onSaleHuntsApi.endpoints;

function countAllocatedTickets(sale: SaleResponse): number {
  const isReserved = sale.status === "pending" && sale.conflictReason === null;
  return sale.status === "paid" || isReserved ? sale.quantity : 0;
}

export const registerSlice = createSlice({
  name: "register",
  initialState,
  reducers: {
    huntSelected(
      state,
      { payload }: PayloadAction<{ staffId: string; huntId: string }>,
    ) {
      state.huntIdsByStaffId[payload.staffId] = payload.huntId;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, (state) => {
        state.uncountedAllocations = {};
      })
      .addMatcher(createSale.matchFulfilled, (state, { payload: sale }) => {
        state.uncountedAllocations[sale.clientRef] = {
          huntId: sale.huntId,
          ticketCount: countAllocatedTickets(sale),
          isInNextResponse: false,
        };
      })
      .addMatcher(
        recordPaymentResult.matchFulfilled,
        (state, { payload: sale }) => {
          if (sale.status === "failed") {
            delete state.uncountedAllocations[sale.clientRef];
          }
        },
      )
      .addMatcher(listOnSaleHunts.matchPending, (state) => {
        for (const allocation of Object.values(state.uncountedAllocations)) {
          allocation.isInNextResponse = true;
        }
      })
      .addMatcher(
        listOnSaleHunts.matchFulfilled,
        ({ uncountedAllocations }) => {
          for (const [clientRef, allocation] of Object.entries(
            uncountedAllocations,
          )) {
            if (allocation.isInNextResponse) {
              delete uncountedAllocations[clientRef];
            }
          }
        },
      );
  },
});

export const { huntSelected } = registerSlice.actions;
