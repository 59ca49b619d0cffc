import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "locations",
  "announcements",
  "audit",
  "auth",
  "hunts",
  "health",
  "staff",
  "live",
  "media",
  "sales",
  "participantApi",
  "shifts",
  "telemetry",
  "participants",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: (queryArg) => ({
          url: `/analytics/locations`,
          params: {
            days: queryArg.days,
          },
        }),
        providesTags: ["locations"],
      }),
      getLocationAnalytics: build.query<
        GetLocationAnalyticsApiResponse,
        GetLocationAnalyticsApiArg
      >({
        query: (queryArg) => ({
          url: `/analytics/locations/${queryArg.locationId}`,
          params: {
            days: queryArg.days,
          },
        }),
        providesTags: ["locations"],
      }),
      listAnnouncements: build.query<
        ListAnnouncementsApiResponse,
        ListAnnouncementsApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/announcements`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["announcements"],
      }),
      createAnnouncement: build.mutation<
        CreateAnnouncementApiResponse,
        CreateAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/announcements`,
          method: "POST",
          body: queryArg.createAnnouncementRequest,
        }),
        invalidatesTags: ["announcements"],
      }),
      listAuditEvents: build.query<
        ListAuditEventsApiResponse,
        ListAuditEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            entityType: queryArg.entityType,
            entityId: queryArg.entityId,
            actorId: queryArg.actorId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            timezone: queryArg.timezone,
          },
        }),
        providesTags: ["audit"],
      }),
      signInWithPassword: build.mutation<
        SignInWithPasswordApiResponse,
        SignInWithPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signInWithSso: build.mutation<
        SignInWithSsoApiResponse,
        SignInWithSsoApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/sso`,
          method: "POST",
          body: queryArg.ssoRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      revokeSignIn: build.mutation<RevokeSignInApiResponse, RevokeSignInApiArg>(
        {
          query: (queryArg) => ({
            url: `/auth/logout`,
            method: "POST",
            body: queryArg.refreshTokenRequest,
          }),
          invalidatesTags: ["auth"],
        },
      ),
      acceptInvitation: build.mutation<
        AcceptInvitationApiResponse,
        AcceptInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/invitations/accept`,
          method: "POST",
          body: queryArg.setPasswordRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-resets`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-resets/confirm`,
          method: "POST",
          body: queryArg.setPasswordRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.changePasswordRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      listStopChallenges: build.query<
        ListStopChallengesApiResponse,
        ListStopChallengesApiArg
      >({
        query: (queryArg) => ({ url: `/stops/${queryArg.stopId}/challenges` }),
        providesTags: ["hunts"],
      }),
      createChallenge: build.mutation<
        CreateChallengeApiResponse,
        CreateChallengeApiArg
      >({
        query: (queryArg) => ({
          url: `/stops/${queryArg.stopId}/challenges`,
          method: "POST",
          body: queryArg.createChallengeRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      listChallenges: build.query<
        ListChallengesApiResponse,
        ListChallengesApiArg
      >({
        query: (queryArg) => ({
          url: `/challenges`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            authorId: queryArg.authorId,
          },
        }),
        providesTags: ["hunts"],
      }),
      getReviewQueue: build.query<
        GetReviewQueueApiResponse,
        GetReviewQueueApiArg
      >({
        query: () => ({ url: `/review-queue` }),
        providesTags: ["hunts"],
      }),
      getChallenge: build.query<GetChallengeApiResponse, GetChallengeApiArg>({
        query: (queryArg) => ({ url: `/challenges/${queryArg.challengeId}` }),
        providesTags: ["hunts"],
      }),
      updateChallenge: build.mutation<
        UpdateChallengeApiResponse,
        UpdateChallengeApiArg
      >({
        query: (queryArg) => ({
          url: `/challenges/${queryArg.challengeId}`,
          method: "PATCH",
          body: queryArg.updateChallengeRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      deleteChallenge: build.mutation<
        DeleteChallengeApiResponse,
        DeleteChallengeApiArg
      >({
        query: (queryArg) => ({
          url: `/challenges/${queryArg.challengeId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["hunts"],
      }),
      reviewChallenge: build.mutation<
        ReviewChallengeApiResponse,
        ReviewChallengeApiArg
      >({
        query: (queryArg) => ({
          url: `/challenges/${queryArg.challengeId}/review`,
          method: "POST",
          body: queryArg.reviewChallengeRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ["health"],
      }),
      listHunts: build.query<ListHuntsApiResponse, ListHuntsApiArg>({
        query: (queryArg) => ({
          url: `/hunts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            search: queryArg.search,
          },
        }),
        providesTags: ["hunts"],
      }),
      createHunt: build.mutation<CreateHuntApiResponse, CreateHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts`,
          method: "POST",
          body: queryArg.createHuntRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      getHunt: build.query<GetHuntApiResponse, GetHuntApiArg>({
        query: (queryArg) => ({ url: `/hunts/${queryArg.huntId}` }),
        providesTags: ["hunts"],
      }),
      updateHunt: build.mutation<UpdateHuntApiResponse, UpdateHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}`,
          method: "PATCH",
          body: queryArg.updateHuntRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      deleteHunt: build.mutation<DeleteHuntApiResponse, DeleteHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["hunts"],
      }),
      duplicateHunt: build.mutation<
        DuplicateHuntApiResponse,
        DuplicateHuntApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/duplicate`,
          method: "POST",
          body: queryArg.scheduleRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      publishHunt: build.mutation<PublishHuntApiResponse, PublishHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/publish`,
          method: "POST",
        }),
        invalidatesTags: ["hunts"],
      }),
      pauseHunt: build.mutation<PauseHuntApiResponse, PauseHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/pause`,
          method: "POST",
        }),
        invalidatesTags: ["hunts"],
      }),
      resumeHunt: build.mutation<ResumeHuntApiResponse, ResumeHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/resume`,
          method: "POST",
        }),
        invalidatesTags: ["hunts"],
      }),
      endHunt: build.mutation<EndHuntApiResponse, EndHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/end`,
          method: "POST",
        }),
        invalidatesTags: ["hunts"],
      }),
      archiveHunt: build.mutation<ArchiveHuntApiResponse, ArchiveHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/archive`,
          method: "POST",
        }),
        invalidatesTags: ["hunts"],
      }),
      suspendHunt: build.mutation<SuspendHuntApiResponse, SuspendHuntApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/suspension`,
          method: "POST",
          body: queryArg.suspendHuntRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      liftHuntSuspension: build.mutation<
        LiftHuntSuspensionApiResponse,
        LiftHuntSuspensionApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/suspension`,
          method: "DELETE",
        }),
        invalidatesTags: ["hunts"],
      }),
      listConcierges: build.query<
        ListConciergesApiResponse,
        ListConciergesApiArg
      >({
        query: () => ({ url: `/concierges` }),
        providesTags: ["hunts", "staff"],
      }),
      assignConcierges: build.mutation<
        AssignConciergesApiResponse,
        AssignConciergesApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/concierges`,
          method: "PUT",
          body: queryArg.assignConciergesRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      requireLiveUpgrade: build.query<
        RequireLiveUpgradeApiResponse,
        RequireLiveUpgradeApiArg
      >({
        query: (queryArg) => ({ url: `/hunts/${queryArg.huntId}/live` }),
        providesTags: ["live"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: () => ({ url: `/locations` }),
          providesTags: ["locations"],
        },
      ),
      createLocation: build.mutation<
        CreateLocationApiResponse,
        CreateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations`,
          method: "POST",
          body: queryArg.createLocationRequest,
        }),
        invalidatesTags: ["locations"],
      }),
      getLocationOptions: build.query<
        GetLocationOptionsApiResponse,
        GetLocationOptionsApiArg
      >({
        query: () => ({ url: `/location-options` }),
        providesTags: ["locations"],
      }),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.locationId}`,
          method: "PATCH",
          body: queryArg.updateLocationRequest,
        }),
        invalidatesTags: ["locations", "hunts"],
      }),
      downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>(
        {
          query: (queryArg) => ({
            url: `/completions/${queryArg.completionId}/media`,
            params: {
              token: queryArg.token,
            },
          }),
          providesTags: ["media"],
        },
      ),
      downloadThumbnail: build.query<
        DownloadThumbnailApiResponse,
        DownloadThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/completions/${queryArg.completionId}/media/thumbnail`,
          params: {
            token: queryArg.token,
          },
        }),
        providesTags: ["media"],
      }),
      getOperations: build.query<GetOperationsApiResponse, GetOperationsApiArg>(
        {
          query: () => ({ url: `/operations` }),
          providesTags: ["hunts", "sales", "staff"],
        },
      ),
      getOperationsSummary: build.query<
        GetOperationsSummaryApiResponse,
        GetOperationsSummaryApiArg
      >({
        query: () => ({ url: `/operations/summary` }),
        providesTags: ["hunts", "sales", "staff"],
      }),
      redeemCode: build.mutation<RedeemCodeApiResponse, RedeemCodeApiArg>({
        query: (queryArg) => ({
          url: `/participant/redemptions`,
          method: "POST",
          body: queryArg.redemptionRequest,
        }),
        invalidatesTags: ["participantApi"],
      }),
      getParticipantHunt: build.query<
        GetParticipantHuntApiResponse,
        GetParticipantHuntApiArg
      >({
        query: () => ({ url: `/participant/hunt` }),
        providesTags: ["participantApi"],
      }),
      submitCompletion: build.mutation<
        SubmitCompletionApiResponse,
        SubmitCompletionApiArg
      >({
        query: (queryArg) => ({
          url: `/participant/completions`,
          method: "POST",
          body: queryArg.completionRequest,
        }),
        invalidatesTags: ["participantApi"],
      }),
      submitMediaCompletion: build.mutation<
        SubmitMediaCompletionApiResponse,
        SubmitMediaCompletionApiArg
      >({
        query: (queryArg) => ({
          url: `/participant/media-completions`,
          method: "POST",
          body: queryArg.mediaCompletionRequest,
        }),
        invalidatesTags: ["participantApi"],
      }),
      getSalesReport: build.query<
        GetSalesReportApiResponse,
        GetSalesReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/sales`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            locationId: queryArg.locationId,
          },
        }),
        providesTags: ["sales"],
      }),
      exportSalesReport: build.query<
        ExportSalesReportApiResponse,
        ExportSalesReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/sales.csv`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            locationId: queryArg.locationId,
          },
        }),
        providesTags: ["sales"],
      }),
      listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            huntId: queryArg.huntId,
            locationId: queryArg.locationId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            search: queryArg.search,
            needsAttention: queryArg.needsAttention,
          },
        }),
        providesTags: ["sales"],
      }),
      createSale: build.mutation<CreateSaleApiResponse, CreateSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          method: "POST",
          body: queryArg.createSaleRequest,
        }),
        invalidatesTags: ["sales", "hunts"],
      }),
      getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
        query: (queryArg) => ({ url: `/sales/${queryArg.saleId}` }),
        providesTags: ["sales"],
      }),
      listSaleCodes: build.query<ListSaleCodesApiResponse, ListSaleCodesApiArg>(
        {
          query: (queryArg) => ({ url: `/sales/${queryArg.saleId}/codes` }),
          providesTags: ["sales"],
        },
      ),
      recordPaymentResult: build.mutation<
        RecordPaymentResultApiResponse,
        RecordPaymentResultApiArg
      >({
        query: (queryArg) => ({
          url: `/sales/${queryArg.saleId}/payment-result`,
          method: "POST",
          body: queryArg.paymentResultRequest,
        }),
        invalidatesTags: ["sales", "hunts"],
      }),
      acceptSale: build.mutation<AcceptSaleApiResponse, AcceptSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales/${queryArg.saleId}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["sales", "hunts"],
      }),
      refundSale: build.mutation<RefundSaleApiResponse, RefundSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales/${queryArg.saleId}/refund`,
          method: "POST",
          body: queryArg.refundRequest,
        }),
        invalidatesTags: ["sales", "hunts"],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            locationId: queryArg.locationId,
          },
        }),
        providesTags: ["shifts", "sales"],
      }),
      openShift: build.mutation<OpenShiftApiResponse, OpenShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          method: "POST",
          body: queryArg.openShiftRequest,
        }),
        invalidatesTags: ["shifts"],
      }),
      getCurrentShift: build.query<
        GetCurrentShiftApiResponse,
        GetCurrentShiftApiArg
      >({
        query: () => ({ url: `/shifts/current` }),
        providesTags: ["shifts", "sales"],
      }),
      closeShift: build.mutation<CloseShiftApiResponse, CloseShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/close`,
          method: "POST",
          body: queryArg.closeShiftRequest,
        }),
        invalidatesTags: ["shifts"],
      }),
      getOwnProfile: build.query<GetOwnProfileApiResponse, GetOwnProfileApiArg>(
        {
          query: () => ({ url: `/me` }),
          providesTags: ["staff"],
        },
      ),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            role: queryArg.role,
            status: queryArg.status,
          },
        }),
        providesTags: ["staff"],
      }),
      inviteStaffMember: build.mutation<
        InviteStaffMemberApiResponse,
        InviteStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff`,
          method: "POST",
          body: queryArg.inviteStaffRequest,
        }),
        invalidatesTags: ["staff"],
      }),
      getStaffMember: build.query<
        GetStaffMemberApiResponse,
        GetStaffMemberApiArg
      >({
        query: (queryArg) => ({ url: `/staff/${queryArg.staffId}` }),
        providesTags: ["staff"],
      }),
      updateStaffMember: build.mutation<
        UpdateStaffMemberApiResponse,
        UpdateStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/${queryArg.staffId}`,
          method: "PATCH",
          body: queryArg.updateStaffRequest,
        }),
        invalidatesTags: ["staff", "hunts"],
      }),
      resendInvitation: build.mutation<
        ResendInvitationApiResponse,
        ResendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/${queryArg.staffId}/invitation`,
          method: "POST",
        }),
        invalidatesTags: ["staff"],
      }),
      listStops: build.query<ListStopsApiResponse, ListStopsApiArg>({
        query: (queryArg) => ({ url: `/hunts/${queryArg.huntId}/stops` }),
        providesTags: ["hunts"],
      }),
      createStop: build.mutation<CreateStopApiResponse, CreateStopApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/stops`,
          method: "POST",
          body: queryArg.createStopRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      reorderStops: build.mutation<ReorderStopsApiResponse, ReorderStopsApiArg>(
        {
          query: (queryArg) => ({
            url: `/hunts/${queryArg.huntId}/stop-order`,
            method: "PUT",
            body: queryArg.stopOrderRequest,
          }),
          invalidatesTags: ["hunts"],
        },
      ),
      getStop: build.query<GetStopApiResponse, GetStopApiArg>({
        query: (queryArg) => ({ url: `/stops/${queryArg.stopId}` }),
        providesTags: ["hunts"],
      }),
      updateStop: build.mutation<UpdateStopApiResponse, UpdateStopApiArg>({
        query: (queryArg) => ({
          url: `/stops/${queryArg.stopId}`,
          method: "PATCH",
          body: queryArg.updateStopRequest,
        }),
        invalidatesTags: ["hunts"],
      }),
      deleteStop: build.mutation<DeleteStopApiResponse, DeleteStopApiArg>({
        query: (queryArg) => ({
          url: `/stops/${queryArg.stopId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["hunts"],
      }),
      recordTelemetry: build.mutation<
        RecordTelemetryApiResponse,
        RecordTelemetryApiArg
      >({
        query: (queryArg) => ({
          url: `/telemetry`,
          method: "POST",
          body: queryArg.telemetryBatchRequest,
        }),
        invalidatesTags: ["telemetry"],
      }),
      getTelemetrySummary: build.query<
        GetTelemetrySummaryApiResponse,
        GetTelemetrySummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/telemetry/summary`,
          params: {
            days: queryArg.days,
          },
        }),
        providesTags: ["telemetry"],
      }),
      listParticipants: build.query<
        ListParticipantsApiResponse,
        ListParticipantsApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/participants`,
        }),
        providesTags: ["participants"],
      }),
      listStopProgress: build.query<
        ListStopProgressApiResponse,
        ListStopProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/stop-progress`,
        }),
        providesTags: ["participants"],
      }),
      listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/photos`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["participants"],
      }),
      getInactivity: build.query<GetInactivityApiResponse, GetInactivityApiArg>(
        {
          query: (queryArg) => ({
            url: `/hunts/${queryArg.huntId}/inactivity`,
          }),
          providesTags: ["participants"],
        },
      ),
      listCommonWrongAnswers: build.query<
        ListCommonWrongAnswersApiResponse,
        ListCommonWrongAnswersApiArg
      >({
        query: (queryArg) => ({
          url: `/hunts/${queryArg.huntId}/wrong-answers`,
        }),
        providesTags: ["participants"],
      }),
      getFinishTime: build.query<GetFinishTimeApiResponse, GetFinishTimeApiArg>(
        {
          query: (queryArg) => ({
            url: `/hunts/${queryArg.huntId}/finish-time`,
          }),
          providesTags: ["participants"],
        },
      ),
      getParticipant: build.query<
        GetParticipantApiResponse,
        GetParticipantApiArg
      >({
        query: (queryArg) => ({
          url: `/participants/${queryArg.participantId}`,
        }),
        providesTags: ["participants"],
      }),
      revokeCompletion: build.mutation<
        RevokeCompletionApiResponse,
        RevokeCompletionApiArg
      >({
        query: (queryArg) => ({
          url: `/completions/${queryArg.completionId}/revoke`,
          method: "POST",
          body: queryArg.revokeCompletionRequest,
        }),
        invalidatesTags: ["participants"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetDashboardApiResponse =
  /** status 200 Successful Response */ DashboardResponse;
export type GetDashboardApiArg = {
  days?: PeriodDays;
};
export type GetLocationAnalyticsApiResponse =
  /** status 200 Successful Response */ LocationAnalyticsResponse;
export type GetLocationAnalyticsApiArg = {
  locationId: string;
  days?: PeriodDays;
};
export type ListAnnouncementsApiResponse =
  /** status 200 Successful Response */ PageAnnouncementResponse;
export type ListAnnouncementsApiArg = {
  huntId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateAnnouncementApiResponse =
  /** status 201 Successful Response */ AnnouncementResponse;
export type CreateAnnouncementApiArg = {
  huntId: string;
  createAnnouncementRequest: CreateAnnouncementRequest;
};
export type ListAuditEventsApiResponse =
  /** status 200 Successful Response */ PageAuditEventResponse;
export type ListAuditEventsApiArg = {
  cursor?: string | null;
  limit?: number;
  entityType?: string;
  entityId?: string | null;
  actorId?: string | null;
  startDate?: string;
  endDate?: string;
  timezone?: string;
};
export type SignInWithPasswordApiResponse =
  /** status 200 Successful Response */ TokensResponse;
export type SignInWithPasswordApiArg = {
  loginRequest: LoginRequest;
};
export type SignInWithSsoApiResponse =
  /** status 200 Successful Response */ TokensResponse;
export type SignInWithSsoApiArg = {
  ssoRequest: SsoRequest;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful Response */ TokensResponse;
export type RefreshTokensApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type RevokeSignInApiResponse = unknown;
export type RevokeSignInApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type AcceptInvitationApiResponse =
  /** status 200 Successful Response */ TokensResponse;
export type AcceptInvitationApiArg = {
  setPasswordRequest: SetPasswordRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse = unknown;
export type ConfirmPasswordResetApiArg = {
  setPasswordRequest: SetPasswordRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type ListStopChallengesApiResponse =
  /** status 200 Successful Response */ PageChallengeResponse;
export type ListStopChallengesApiArg = {
  stopId: string;
};
export type CreateChallengeApiResponse =
  /** status 201 Successful Response */ ChallengeResponse;
export type CreateChallengeApiArg = {
  stopId: string;
  createChallengeRequest: CreateChallengeRequest;
};
export type ListChallengesApiResponse =
  /** status 200 Successful Response */ PageChallengeResponse;
export type ListChallengesApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: ChallengeStatus | null;
  authorId?: string | null;
};
export type GetReviewQueueApiResponse =
  /** status 200 Successful Response */ ReviewQueueResponse;
export type GetReviewQueueApiArg = void;
export type GetChallengeApiResponse =
  /** status 200 Successful Response */ ChallengeResponse;
export type GetChallengeApiArg = {
  challengeId: string;
};
export type UpdateChallengeApiResponse =
  /** status 200 Successful Response */ ChallengeResponse;
export type UpdateChallengeApiArg = {
  challengeId: string;
  updateChallengeRequest: UpdateChallengeRequest;
};
export type DeleteChallengeApiResponse = unknown;
export type DeleteChallengeApiArg = {
  challengeId: string;
};
export type ReviewChallengeApiResponse =
  /** status 200 Successful Response */ ChallengeResponse;
export type ReviewChallengeApiArg = {
  challengeId: string;
  reviewChallengeRequest: ReviewChallengeRequest;
};
export type GetLivenessApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetLivenessApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetReadinessApiArg = void;
export type ListHuntsApiResponse =
  /** status 200 Successful Response */ PageHuntResponse;
export type ListHuntsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: HuntStatus[];
  search?: string;
};
export type CreateHuntApiResponse =
  /** status 201 Successful Response */ HuntDetailResponse;
export type CreateHuntApiArg = {
  createHuntRequest: CreateHuntRequest;
};
export type GetHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type GetHuntApiArg = {
  huntId: string;
};
export type UpdateHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type UpdateHuntApiArg = {
  huntId: string;
  updateHuntRequest: UpdateHuntRequest;
};
export type DeleteHuntApiResponse = unknown;
export type DeleteHuntApiArg = {
  huntId: string;
};
export type DuplicateHuntApiResponse =
  /** status 201 Successful Response */ HuntDetailResponse;
export type DuplicateHuntApiArg = {
  huntId: string;
  scheduleRequest: ScheduleRequest;
};
export type PublishHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type PublishHuntApiArg = {
  huntId: string;
};
export type PauseHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type PauseHuntApiArg = {
  huntId: string;
};
export type ResumeHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type ResumeHuntApiArg = {
  huntId: string;
};
export type EndHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type EndHuntApiArg = {
  huntId: string;
};
export type ArchiveHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type ArchiveHuntApiArg = {
  huntId: string;
};
export type SuspendHuntApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type SuspendHuntApiArg = {
  huntId: string;
  suspendHuntRequest: SuspendHuntRequest;
};
export type LiftHuntSuspensionApiResponse =
  /** status 200 Successful Response */ HuntDetailResponse;
export type LiftHuntSuspensionApiArg = {
  huntId: string;
};
export type ListConciergesApiResponse =
  /** status 200 Successful Response */ PageConciergeResponse;
export type ListConciergesApiArg = void;
export type AssignConciergesApiResponse =
  /** status 200 Successful Response */ PageConciergeResponse;
export type AssignConciergesApiArg = {
  huntId: string;
  assignConciergesRequest: AssignConciergesRequest;
};
export type RequireLiveUpgradeApiResponse = unknown;
export type RequireLiveUpgradeApiArg = {
  huntId: string;
};
export type ListLocationsApiResponse =
  /** status 200 Successful Response */ PageLocationResponse;
export type ListLocationsApiArg = void;
export type CreateLocationApiResponse =
  /** status 201 Successful Response */ LocationResponse;
export type CreateLocationApiArg = {
  createLocationRequest: CreateLocationRequest;
};
export type GetLocationOptionsApiResponse =
  /** status 200 Successful Response */ LocationOptionsResponse;
export type GetLocationOptionsApiArg = void;
export type UpdateLocationApiResponse =
  /** status 200 Successful Response */ LocationResponse;
export type UpdateLocationApiArg = {
  locationId: string;
  updateLocationRequest: UpdateLocationRequest;
};
export type DownloadPhotoApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadPhotoApiArg = {
  completionId: string;
  token?: string;
};
export type DownloadThumbnailApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadThumbnailApiArg = {
  completionId: string;
  token?: string;
};
export type GetOperationsApiResponse =
  /** status 200 Successful Response */ OperationsResponse;
export type GetOperationsApiArg = void;
export type GetOperationsSummaryApiResponse =
  /** status 200 Successful Response */ OperationsSummaryResponse;
export type GetOperationsSummaryApiArg = void;
export type RedeemCodeApiResponse =
  | /** status 200 Repeated request; the existing record */ RedemptionResponse
  | /** status 201 Successful Response */ RedemptionResponse;
export type RedeemCodeApiArg = {
  redemptionRequest: RedemptionRequest;
};
export type GetParticipantHuntApiResponse =
  /** status 200 Successful Response */ ParticipantHuntResponse;
export type GetParticipantHuntApiArg = void;
export type SubmitCompletionApiResponse =
  | /** status 200 Repeated request; the existing record */ CompletionResponse
  | /** status 201 Successful Response */ CompletionResponse;
export type SubmitCompletionApiArg = {
  completionRequest: CompletionRequest;
};
export type SubmitMediaCompletionApiResponse =
  | /** status 200 Repeated request; the existing record */ CompletionResponse
  | /** status 201 Successful Response */ CompletionResponse;
export type SubmitMediaCompletionApiArg = {
  mediaCompletionRequest: MediaCompletionRequest;
};
export type GetSalesReportApiResponse =
  /** status 200 Successful Response */ SalesReportResponse;
export type GetSalesReportApiArg = {
  startDate: string;
  endDate: string;
  locationId?: string | null;
};
export type ExportSalesReportApiResponse =
  /** status 200 Successful Response */ string;
export type ExportSalesReportApiArg = {
  startDate: string;
  endDate: string;
  locationId?: string | null;
};
export type ListSalesApiResponse =
  /** status 200 Successful Response */ PageSaleResponse;
export type ListSalesApiArg = {
  cursor?: string | null;
  limit?: number;
  huntId?: string | null;
  locationId?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  search?: string | null;
  needsAttention?: boolean;
};
export type CreateSaleApiResponse =
  | /** status 200 The existing sale of this clientRef */ SaleResponse
  | /** status 201 Successful Response */ SaleResponse
  | /** status 202 A replay, stored as a conflict */ SaleResponse;
export type CreateSaleApiArg = {
  createSaleRequest: CreateSaleRequest;
};
export type GetSaleApiResponse =
  /** status 200 Successful Response */ SaleDetailResponse;
export type GetSaleApiArg = {
  saleId: string;
};
export type ListSaleCodesApiResponse =
  /** status 200 Successful Response */ PageUnlockCodeResponse;
export type ListSaleCodesApiArg = {
  saleId: string;
};
export type RecordPaymentResultApiResponse =
  /** status 200 Successful Response */ SaleDetailResponse;
export type RecordPaymentResultApiArg = {
  saleId: string;
  paymentResultRequest: PaymentResultRequest;
};
export type AcceptSaleApiResponse =
  /** status 200 Successful Response */ SaleDetailResponse;
export type AcceptSaleApiArg = {
  saleId: string;
};
export type RefundSaleApiResponse =
  /** status 200 Successful Response */ SaleDetailResponse;
export type RefundSaleApiArg = {
  saleId: string;
  refundRequest: RefundRequest;
};
export type ListShiftsApiResponse =
  /** status 200 Successful Response */ PageShiftResponse;
export type ListShiftsApiArg = {
  cursor?: string | null;
  limit?: number;
  startDate: string;
  endDate: string;
  locationId?: string | null;
};
export type OpenShiftApiResponse =
  /** status 201 Successful Response */ ShiftResponse;
export type OpenShiftApiArg = {
  openShiftRequest: OpenShiftRequest;
};
export type GetCurrentShiftApiResponse =
  /** status 200 Successful Response */ CurrentShiftResponse;
export type GetCurrentShiftApiArg = void;
export type CloseShiftApiResponse =
  /** status 200 Successful Response */ ShiftResponse;
export type CloseShiftApiArg = {
  shiftId: string;
  closeShiftRequest: CloseShiftRequest;
};
export type GetOwnProfileApiResponse =
  /** status 200 Successful Response */ OwnProfileResponse;
export type GetOwnProfileApiArg = void;
export type ListStaffApiResponse =
  /** status 200 Successful Response */ PageStaffResponse;
export type ListStaffApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  role?: StaffRole | null;
  status?: StaffStatus | null;
};
export type InviteStaffMemberApiResponse =
  /** status 201 Successful Response */ StaffResponse;
export type InviteStaffMemberApiArg = {
  inviteStaffRequest: InviteStaffRequest;
};
export type GetStaffMemberApiResponse =
  /** status 200 Successful Response */ StaffResponse;
export type GetStaffMemberApiArg = {
  staffId: string;
};
export type UpdateStaffMemberApiResponse =
  /** status 200 Successful Response */ StaffResponse;
export type UpdateStaffMemberApiArg = {
  staffId: string;
  updateStaffRequest: UpdateStaffRequest;
};
export type ResendInvitationApiResponse =
  /** status 200 Successful Response */ StaffResponse;
export type ResendInvitationApiArg = {
  staffId: string;
};
export type ListStopsApiResponse =
  /** status 200 Successful Response */ PageStopResponse;
export type ListStopsApiArg = {
  huntId: string;
};
export type CreateStopApiResponse =
  /** status 201 Successful Response */ StopResponse;
export type CreateStopApiArg = {
  huntId: string;
  createStopRequest: CreateStopRequest;
};
export type ReorderStopsApiResponse =
  /** status 200 Successful Response */ PageStopResponse;
export type ReorderStopsApiArg = {
  huntId: string;
  stopOrderRequest: StopOrderRequest;
};
export type GetStopApiResponse =
  /** status 200 Successful Response */ StopResponse;
export type GetStopApiArg = {
  stopId: string;
};
export type UpdateStopApiResponse =
  /** status 200 Successful Response */ StopResponse;
export type UpdateStopApiArg = {
  stopId: string;
  updateStopRequest: UpdateStopRequest;
};
export type DeleteStopApiResponse = unknown;
export type DeleteStopApiArg = {
  stopId: string;
};
export type RecordTelemetryApiResponse = unknown;
export type RecordTelemetryApiArg = {
  telemetryBatchRequest: TelemetryBatchRequest;
};
export type GetTelemetrySummaryApiResponse =
  /** status 200 Successful Response */ TelemetrySummaryResponse;
export type GetTelemetrySummaryApiArg = {
  days?: PeriodDays;
};
export type ListParticipantsApiResponse =
  /** status 200 Successful Response */ PageParticipantResponse;
export type ListParticipantsApiArg = {
  huntId: string;
};
export type ListStopProgressApiResponse =
  /** status 200 Successful Response */ PageStopProgressResponse;
export type ListStopProgressApiArg = {
  huntId: string;
};
export type ListPhotosApiResponse =
  /** status 200 Successful Response */ PageCompletionDetailResponse;
export type ListPhotosApiArg = {
  huntId: string;
  cursor?: string | null;
  limit?: number;
};
export type GetInactivityApiResponse =
  /** status 200 Successful Response */ InactivityResponse;
export type GetInactivityApiArg = {
  huntId: string;
};
export type ListCommonWrongAnswersApiResponse =
  /** status 200 Successful Response */ PageCommonWrongAnswerResponse;
export type ListCommonWrongAnswersApiArg = {
  huntId: string;
};
export type GetFinishTimeApiResponse =
  /** status 200 Successful Response */ FinishTimeResponse;
export type GetFinishTimeApiArg = {
  huntId: string;
};
export type GetParticipantApiResponse =
  /** status 200 Successful Response */ ParticipantDetailResponse;
export type GetParticipantApiArg = {
  participantId: string;
};
export type RevokeCompletionApiResponse =
  /** status 200 Successful Response */ CompletionDetailResponse;
export type RevokeCompletionApiArg = {
  completionId: string;
  revokeCompletionRequest: RevokeCompletionRequest;
};
export type LocationFigures = {
  currency: string;
  visits: number;
  completions: number;
  revenueCents: number;
  finisherCount: number;
  avgCompletionMin: number | null;
  locationId: string;
  locationName: string;
  currencyDecimals: number;
};
export type DailyCompletions = {
  day: string;
  completions: number;
};
export type TopStop = {
  stopId: string;
  title: string;
  huntId: string;
  huntName: string;
  locationName: string;
  completions: number;
};
export type DashboardResponse = {
  startDate: string;
  endDate: string;
  items: LocationFigures[];
  nextCursor: null;
  daily: DailyCompletions[];
  topStops: TopStop[];
  updatedAt: string | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  requestId: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type PeriodDays = 7 | 30 | 90;
export type PeriodFigures = {
  startDate: string;
  endDate: string;
  visits: number;
  completions: number;
  revenueCents: number;
  finisherCount: number;
  avgCompletionMin: number | null;
};
export type DailyFigures = {
  visits: number;
  completions: number;
  revenueCents: number;
  finisherCount: number;
  avgCompletionMin: number | null;
  day: string;
};
export type HuntStatus =
  "draft" | "published" | "live" | "paused" | "ended" | "archived";
export type FunnelStop = {
  stopId: string;
  order: number;
  title: string;
  completedParticipantCount: number;
};
export type HuntFigures = {
  visits: number;
  completions: number;
  revenueCents: number;
  finisherCount: number;
  avgCompletionMin: number | null;
  huntId: string;
  huntName: string;
  status: HuntStatus;
  startsAt: string;
  endsAt: string;
  funnel: FunnelStop[];
};
export type LocationAnalyticsResponse = {
  startDate: string;
  endDate: string;
  currency: string;
  visits: number;
  completions: number;
  revenueCents: number;
  finisherCount: number;
  avgCompletionMin: number | null;
  locationId: string;
  locationName: string;
  timezone: string;
  previousPeriod: PeriodFigures;
  daily: DailyFigures[];
  topStops: TopStop[];
  hunts: HuntFigures[];
  updatedAt: string | null;
  currencyDecimals: number;
};
export type AnnouncementResponse = {
  id: string;
  message: string;
  createdAt: string;
  authorName: string;
};
export type PageAnnouncementResponse = {
  items: AnnouncementResponse[];
  nextCursor: string | null;
};
export type CreateAnnouncementRequest = {
  message: string;
};
export type AuditEventResponse = {
  id: number;
  actorId: string | null;
  actorName: string | null;
  action: string;
  entityType: string;
  entityId: string;
  entityName: string;
  details: {
    [key: string]: unknown;
  };
  createdAt: string;
};
export type PageAuditEventResponse = {
  items: AuditEventResponse[];
  nextCursor: string | null;
};
export type TokensResponse = {
  accessToken: string;
  refreshToken: string;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type SsoRequest = {
  token: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type SetPasswordRequest = {
  token: string;
  password: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type ChallengeType = "photo" | "pose" | "question" | "checkin";
export type ChallengeStatus = "draft" | "pending" | "approved" | "rejected";
export type ChallengeResponse = {
  id: string;
  stopId: string;
  stopTitle: string;
  huntId: string;
  huntName: string;
  title: string;
  type: ChallengeType;
  instructions: string;
  answer: string | null;
  xp: number;
  status: ChallengeStatus;
  rejectReason: string | null;
  authorId: string;
  authorName: string;
  version: number;
};
export type PageChallengeResponse = {
  items: ChallengeResponse[];
  nextCursor: string | null;
};
export type CreateChallengeRequest = {
  title: string;
  type: ChallengeType;
  instructions?: string;
  answer?: string | null;
  xp: number;
  isDraft?: boolean;
};
export type ReviewQueueResponse = {
  pendingCount: number;
};
export type UpdateChallengeRequest = {
  version: number;
  title?: string | null;
  type?: ChallengeType | null;
  instructions?: string | null;
  answer?: string | null;
  xp?: number | null;
  isDraft?: boolean;
};
export type ReviewChallengeRequest = {
  version: number;
  decision: "approved" | "rejected";
  reason?: string | null;
};
export type HealthResponse = {
  status: "ok";
};
export type HuntResponse = {
  currency: string;
  id: string;
  locationId: string;
  locationName: string;
  timezone: string;
  name: string;
  description: string;
  startsAt: string;
  endsAt: string;
  capacity: number;
  priceCents: number;
  status: HuntStatus;
  suspensionReason: string | null;
  createdBy: string;
  updatedAt: string;
  version: number;
  stopCount: number;
  participantCount: number;
  allocatedTicketCount: number;
  currencyDecimals: number;
  remainingCapacity: number;
};
export type PageHuntResponse = {
  items: HuntResponse[];
  nextCursor: string | null;
};
export type ConciergeResponse = {
  id: string;
  name: string;
};
export type PublishBlocker = {
  code: "no_stops" | "no_approved_challenge" | "end_time_passed";
  message: string;
  stopId: string | null;
};
export type HuntDetailResponse = {
  currency: string;
  id: string;
  locationId: string;
  locationName: string;
  timezone: string;
  name: string;
  description: string;
  startsAt: string;
  endsAt: string;
  capacity: number;
  priceCents: number;
  status: HuntStatus;
  suspensionReason: string | null;
  createdBy: string;
  updatedAt: string;
  version: number;
  stopCount: number;
  participantCount: number;
  allocatedTicketCount: number;
  hasSales: boolean;
  concierges: ConciergeResponse[];
  publishBlockers: PublishBlocker[];
  currencyDecimals: number;
  remainingCapacity: number;
};
export type CreateHuntRequest = {
  startsAt: string;
  endsAt: string;
  locationId: string;
  name: string;
  description?: string;
  capacity: number;
  priceCents: number;
  conciergeIds?: string[] | null;
};
export type UpdateHuntRequest = {
  version: number;
  locationId?: string | null;
  name?: string | null;
  description?: string | null;
  startsAt?: string | null;
  endsAt?: string | null;
  capacity?: number | null;
  priceCents?: number | null;
  conciergeIds?: string[] | null;
};
export type ScheduleRequest = {
  startsAt: string;
  endsAt: string;
};
export type SuspendHuntRequest = {
  reason: string;
};
export type PageConciergeResponse = {
  items: ConciergeResponse[];
  nextCursor: string | null;
};
export type AssignConciergesRequest = {
  staffIds: string[];
};
export type AuthenticateMessage = {
  type: "authenticate";
  accessToken: string;
};
export type ReadyMessage = {
  type: "ready";
};
export type HeartbeatMessage = {
  type: "heartbeat";
};
export type HuntMessage = {
  type: "hunt";
};
export type ParticipantResponse = {
  id: string;
  huntId: string;
  displayName: string;
  unlockCodeId: string;
  xpTotal: number;
  xpReachedAt: string;
  completedStopCount: number;
  joinedAt: string;
  lastActiveAt: string;
  finishedAt: string | null;
  version: number;
};
export type ParticipantMessage = {
  type: "participant";
  participant: ParticipantResponse;
};
export type CompletionResponse = {
  id: string;
  participantId: string;
  challengeId: string;
  stopId: string;
  xpAwarded: number;
  mediaUrl: string | null;
  completedAt: string;
};
export type CompletionMessage = {
  type: "completion";
  participant: ParticipantResponse;
  completion: CompletionResponse;
};
export type AnnouncementMessage = {
  type: "announcement";
  announcement: AnnouncementResponse;
};
export type LiveMessage =
  | ReadyMessage
  | HeartbeatMessage
  | HuntMessage
  | ParticipantMessage
  | CompletionMessage
  | AnnouncementMessage;
export type LocationResponse = {
  currency: string;
  id: string;
  name: string;
  lat: number;
  lng: number;
  timezone: string;
  hasHunts: boolean;
  currencyDecimals: number;
};
export type PageLocationResponse = {
  items: LocationResponse[];
  nextCursor: string | null;
};
export type CreateLocationRequest = {
  name: string;
  lat: number;
  lng: number;
  timezone: string;
  currency: string;
};
export type CurrencyOption = {
  currency: string;
  name: string;
  currencyDecimals: number;
};
export type LocationOptionsResponse = {
  timezones: string[];
  currencies: CurrencyOption[];
};
export type UpdateLocationRequest = {
  name?: string | null;
  lat?: number | null;
  lng?: number | null;
  timezone?: string | null;
  currency?: string | null;
};
export type ServiceStatus = {
  name: "mysql" | "redis" | "worker";
  isAvailable: boolean;
  lastSeenAt: string | null;
};
export type PaymentMethod = "cash" | "card";
export type SaleStatus = "pending" | "paid" | "failed" | "refunded";
export type ConflictReason =
  | "capacity_exceeded"
  | "hunt_not_on_sale"
  | "price_mismatch"
  | "hunt_out_of_scope"
  | "seller_mismatch";
export type UnlockCodeStatus = "issued" | "redeemed" | "void";
export type UnlockCodeResponse = {
  id: string;
  saleId: string;
  huntId: string;
  code: string;
  status: UnlockCodeStatus;
  redeemedAt: string | null;
};
export type SaleResponse = {
  currency: string;
  id: string;
  huntId: string;
  huntName: string;
  locationId: string;
  locationName: string;
  timezone: string;
  staffId: string;
  sellerName: string;
  quantity: number;
  unitPriceCents: number;
  amountCents: number;
  refundedCents: number;
  method: PaymentMethod;
  tenderedCents: number | null;
  paymentRef: string | null;
  status: SaleStatus;
  conflictReason: ConflictReason | null;
  reservedUntil: string | null;
  clientRef: string;
  localDay: string;
  createdAt: string;
  codes: UnlockCodeResponse[];
  currencyDecimals: number;
  changeCents: number | null;
};
export type LinkType = "invitation" | "password_reset";
export type FailedMail = {
  id: string;
  staffId: string;
  staffName: string;
  email: string;
  type: LinkType;
  failureReason: string;
  attemptCount: number;
  nextAttemptAt: string | null;
  createdAt: string;
};
export type OperationsResponse = {
  liveHuntCount: number;
  suspendedHuntCount: number;
  pendingReviewCount: number;
  saleConflictCount: number;
  failedMailCount: number;
  services: ServiceStatus[];
  liveHunts: HuntResponse[];
  suspendedHunts: HuntResponse[];
  pendingReviews: ChallengeResponse[];
  saleConflicts: SaleResponse[];
  failedMail: FailedMail[];
};
export type OperationsSummaryResponse = {
  liveHuntCount: number;
  suspendedHuntCount: number;
  pendingReviewCount: number;
  saleConflictCount: number;
  failedMailCount: number;
  services: ServiceStatus[];
};
export type RedemptionResponse = {
  participantToken: string;
  participant: ParticipantResponse;
};
export type RedemptionRequest = {
  code: string;
  displayName: string;
  clientRef: string;
};
export type ParticipantHunt = {
  id: string;
  name: string;
  description: string;
  startsAt: string;
  endsAt: string;
  timezone: string;
  status: HuntStatus;
  isSuspended: boolean;
};
export type ParticipantStop = {
  id: string;
  order: number;
  title: string;
  clue: string;
  lat: number;
  lng: number;
  radiusM: number;
  isCompleted: boolean;
};
export type ParticipantChallenge = {
  id: string;
  stopId: string;
  title: string;
  type: ChallengeType;
  instructions: string;
  xp: number;
  isCompleted: boolean;
};
export type ParticipantAnnouncement = {
  id: string;
  message: string;
  createdAt: string;
};
export type ParticipantHuntResponse = {
  hunt: ParticipantHunt;
  participant: ParticipantResponse;
  isRefunded: boolean;
  stops: ParticipantStop[];
  challenges: ParticipantChallenge[];
  announcements: ParticipantAnnouncement[];
};
export type CompletionRequest = {
  challengeId: string;
  answer?: string | null;
  lat?: number | null;
  lng?: number | null;
};
export type MediaCompletionRequest = {
  challengeId: string;
  file: Blob;
};
export type DailySalesTotal = {
  saleCount: number;
  grossCents: number;
  refundedCents: number;
  netCents: number;
  day: string;
  currency: string;
  method: PaymentMethod;
};
export type CurrencySalesTotal = {
  currency: string;
  saleCount: number;
  grossCents: number;
  refundedCents: number;
  netCents: number;
  cashNetCents: number;
  cardNetCents: number;
  currencyDecimals: number;
};
export type LocationSalesTotal = {
  currency: string;
  saleCount: number;
  grossCents: number;
  refundedCents: number;
  netCents: number;
  cashNetCents: number;
  cardNetCents: number;
  locationId: string;
  locationName: string;
  currencyDecimals: number;
};
export type SalesReportResponse = {
  items: DailySalesTotal[];
  nextCursor: string | null;
  totals: CurrencySalesTotal[];
  locationTotals: LocationSalesTotal[];
};
export type PageSaleResponse = {
  items: SaleResponse[];
  nextCursor: string | null;
};
export type CreateSaleRequest = {
  huntId: string;
  quantity: number;
  method: PaymentMethod;
  unitPriceCents: number;
  clientRef: string;
  receiptToken?: string | null;
  tenderedCents?: number | null;
  queuedAt?: string | null;
  sellerId?: string | null;
};
export type RefundResponse = {
  id: string;
  staffId: string;
  staffName: string;
  ticketCount: number;
  amountCents: number;
  reason: string;
  createdAt: string;
};
export type SaleDetailResponse = {
  currency: string;
  id: string;
  huntId: string;
  huntName: string;
  locationId: string;
  locationName: string;
  timezone: string;
  staffId: string;
  sellerName: string;
  quantity: number;
  unitPriceCents: number;
  amountCents: number;
  refundedCents: number;
  method: PaymentMethod;
  tenderedCents: number | null;
  paymentRef: string | null;
  status: SaleStatus;
  conflictReason: ConflictReason | null;
  reservedUntil: string | null;
  clientRef: string;
  localDay: string;
  createdAt: string;
  codes: UnlockCodeResponse[];
  refunds: RefundResponse[];
  currencyDecimals: number;
  changeCents: number | null;
};
export type PageUnlockCodeResponse = {
  items: UnlockCodeResponse[];
  nextCursor: string | null;
};
export type PaymentResultRequest = {
  outcome: "paid" | "declined" | "cancelled";
  paymentRef?: string | null;
};
export type RefundRequest = {
  reason: string;
  codeIds?: string[] | null;
};
export type ShiftResponse = {
  currency: string;
  id: string;
  staffId: string;
  sellerName: string;
  locationId: string;
  locationName: string;
  timezone: string;
  localDay: string;
  openedAt: string;
  closedAt: string | null;
  openingCashCents: number;
  countedCashCents: number | null;
  saleCount: number;
  cashGrossCents: number;
  cashRefundedCents: number;
  cardGrossCents: number;
  cardRefundedCents: number;
  currencyDecimals: number;
  expectedCashCents: number;
  /** Counted less expected cash: negative when cash is missing, and null while open. */
  differenceCents: number | null;
};
export type PageShiftResponse = {
  items: ShiftResponse[];
  nextCursor: string | null;
};
export type OpenShiftRequest = {
  locationId: string;
  openingCashCents: number;
};
export type CurrentShiftResponse = {
  shift: ShiftResponse | null;
  lastClosedShift: ShiftResponse | null;
};
export type CloseShiftRequest = {
  countedCashCents: number;
};
export type StaffRole = "director" | "operator" | "concierge" | "partner";
export type StaffStatus = "active" | "suspended";
export type OwnProfileResponse = {
  id: string;
  authSubject: string;
  name: string;
  email: string;
  role: StaffRole;
  locationIds: string[];
  status: StaffStatus;
  createdAt: string;
  publicUrl: string;
};
export type InvitationStatus =
  "accepted" | "pending" | "expired" | "mail_failed";
export type StaffResponse = {
  id: string;
  authSubject: string;
  name: string;
  email: string;
  role: StaffRole;
  locationIds: string[];
  status: StaffStatus;
  createdAt: string;
  invitationStatus: InvitationStatus;
  mailFailureReason: string | null;
};
export type PageStaffResponse = {
  items: StaffResponse[];
  nextCursor: string | null;
};
export type InviteStaffRequest = {
  name: string;
  email: string;
  role: StaffRole;
  locationIds?: string[];
};
export type UpdateStaffRequest = {
  name?: string | null;
  role?: StaffRole | null;
  locationIds?: string[] | null;
  status?: StaffStatus | null;
};
export type StopResponse = {
  id: string;
  huntId: string;
  order: number;
  title: string;
  clue: string;
  lat: number;
  lng: number;
  radiusM: number;
  version: number;
  draftChallengeCount: number;
  pendingChallengeCount: number;
  approvedChallengeCount: number;
  rejectedChallengeCount: number;
};
export type PageStopResponse = {
  items: StopResponse[];
  nextCursor: string | null;
};
export type CreateStopRequest = {
  title: string;
  clue?: string;
  lat: number;
  lng: number;
  radiusM?: number;
};
export type StopOrderRequest = {
  stopIds: string[];
};
export type UpdateStopRequest = {
  version: number;
  title?: string | null;
  clue?: string | null;
  lat?: number | null;
  lng?: number | null;
  radiusM?: number | null;
};
export type AppPlatform = "ios" | "android" | "other";
export type ErrorReport = {
  errorType: string;
  stack: string;
};
export type TelemetryBatchRequest = {
  appVersion: string;
  platform: AppPlatform;
  screenViews?: string[];
  errors?: ErrorReport[];
};
export type AppVersionUsage = {
  appVersion: string;
  platform: AppPlatform;
  screenViewCount: number;
  errorCount: number;
  lastSeenDay: string;
};
export type ScreenUsage = {
  screenName: string;
  viewCount: number;
};
export type ErrorSummary = {
  appVersion: string;
  platform: AppPlatform;
  errorType: string;
  stack: string;
  errorCount: number;
  lastSeenDay: string;
};
export type TelemetrySummaryResponse = {
  versions: AppVersionUsage[];
  topScreens: ScreenUsage[];
  topErrors: ErrorSummary[];
};
export type PageParticipantResponse = {
  items: ParticipantResponse[];
  nextCursor: string | null;
};
export type StopProgressResponse = {
  stopId: string;
  completedParticipantCount: number;
};
export type PageStopProgressResponse = {
  items: StopProgressResponse[];
  nextCursor: string | null;
};
export type CompletionDetailResponse = {
  id: string;
  participantId: string;
  challengeId: string;
  stopId: string;
  xpAwarded: number;
  mediaUrl: string | null;
  completedAt: string;
  participantName: string;
  challengeTitle: string;
  challengeType: ChallengeType;
  stopTitle: string;
  thumbnailUrl: string | null;
  revokedAt: string | null;
  revokeReason: string | null;
};
export type PageCompletionDetailResponse = {
  items: CompletionDetailResponse[];
  nextCursor: string | null;
};
export type InactivityResponse = {
  participantIds: string[];
  thresholdMinutes: number;
  cutoffTime: string | null;
};
export type CommonWrongAnswerResponse = {
  challengeId: string;
  challengeTitle: string;
  stopId: string;
  stopTitle: string;
  expectedAnswer: string;
  wrongAnswer: string;
  participantCount: number;
};
export type PageCommonWrongAnswerResponse = {
  items: CommonWrongAnswerResponse[];
  nextCursor: string | null;
};
export type FinishTimeResponse = {
  medianMinutes: number | null;
};
export type ParticipantDetailResponse = {
  id: string;
  huntId: string;
  displayName: string;
  unlockCodeId: string;
  xpTotal: number;
  xpReachedAt: string;
  completedStopCount: number;
  joinedAt: string;
  lastActiveAt: string;
  finishedAt: string | null;
  version: number;
  rank: number;
  isRefunded: boolean;
  stopCount: number;
  completedStopIds: string[];
  completions: CompletionDetailResponse[];
};
export type RevokeCompletionRequest = {
  reason: string;
};
export const {
  useGetDashboardQuery,
  useGetLocationAnalyticsQuery,
  useListAnnouncementsQuery,
  useCreateAnnouncementMutation,
  useListAuditEventsQuery,
  useSignInWithPasswordMutation,
  useSignInWithSsoMutation,
  useRefreshTokensMutation,
  useRevokeSignInMutation,
  useAcceptInvitationMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useChangePasswordMutation,
  useListStopChallengesQuery,
  useCreateChallengeMutation,
  useListChallengesQuery,
  useGetReviewQueueQuery,
  useGetChallengeQuery,
  useUpdateChallengeMutation,
  useDeleteChallengeMutation,
  useReviewChallengeMutation,
  useGetLivenessQuery,
  useGetReadinessQuery,
  useListHuntsQuery,
  useCreateHuntMutation,
  useGetHuntQuery,
  useUpdateHuntMutation,
  useDeleteHuntMutation,
  useDuplicateHuntMutation,
  usePublishHuntMutation,
  usePauseHuntMutation,
  useResumeHuntMutation,
  useEndHuntMutation,
  useArchiveHuntMutation,
  useSuspendHuntMutation,
  useLiftHuntSuspensionMutation,
  useListConciergesQuery,
  useAssignConciergesMutation,
  useRequireLiveUpgradeQuery,
  useListLocationsQuery,
  useCreateLocationMutation,
  useGetLocationOptionsQuery,
  useUpdateLocationMutation,
  useDownloadPhotoQuery,
  useDownloadThumbnailQuery,
  useGetOperationsQuery,
  useGetOperationsSummaryQuery,
  useRedeemCodeMutation,
  useGetParticipantHuntQuery,
  useSubmitCompletionMutation,
  useSubmitMediaCompletionMutation,
  useGetSalesReportQuery,
  useExportSalesReportQuery,
  useListSalesQuery,
  useCreateSaleMutation,
  useGetSaleQuery,
  useListSaleCodesQuery,
  useRecordPaymentResultMutation,
  useAcceptSaleMutation,
  useRefundSaleMutation,
  useListShiftsQuery,
  useOpenShiftMutation,
  useGetCurrentShiftQuery,
  useCloseShiftMutation,
  useGetOwnProfileQuery,
  useListStaffQuery,
  useInviteStaffMemberMutation,
  useGetStaffMemberQuery,
  useUpdateStaffMemberMutation,
  useResendInvitationMutation,
  useListStopsQuery,
  useCreateStopMutation,
  useReorderStopsMutation,
  useGetStopQuery,
  useUpdateStopMutation,
  useDeleteStopMutation,
  useRecordTelemetryMutation,
  useGetTelemetrySummaryQuery,
  useListParticipantsQuery,
  useListStopProgressQuery,
  useListPhotosQuery,
  useGetInactivityQuery,
  useListCommonWrongAnswersQuery,
  useGetFinishTimeQuery,
  useGetParticipantQuery,
  useRevokeCompletionMutation,
} = injectedRtkApi;
