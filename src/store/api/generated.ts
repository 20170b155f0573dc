import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "session",
  "companies",
  "members",
  "customers",
  "tasks",
  "events",
  "positions",
  "office",
  "attention",
  "search",
  "media",
  "notifications",
  "deliveries",
  "tracking",
  "addresses",
  "imports",
  "proof",
  "reports",
  "operations",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["session"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["session"],
      }),
      switchMembership: build.mutation<
        SwitchMembershipApiResponse,
        SwitchMembershipApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/switch`,
          method: "POST",
          body: queryArg.membershipChoice,
        }),
        invalidatesTags: ["session"],
      }),
      renewToken: build.mutation<RenewTokenApiResponse, RenewTokenApiArg>({
        query: () => ({ url: `/auth/renew`, method: "POST" }),
        invalidatesTags: ["session"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: "POST" }),
        invalidatesTags: ["session"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["session"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ["session"],
      }),
      deleteMyData: build.mutation<DeleteMyDataApiResponse, DeleteMyDataApiArg>(
        {
          query: () => ({ url: `/me`, method: "DELETE" }),
          invalidatesTags: ["session"],
        },
      ),
      getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
        query: () => ({ url: `/company` }),
        providesTags: ["companies"],
      }),
      updateCompany: build.mutation<
        UpdateCompanyApiResponse,
        UpdateCompanyApiArg
      >({
        query: (queryArg) => ({
          url: `/company`,
          method: "PATCH",
          body: queryArg.companyUpdate,
        }),
        invalidatesTags: ["companies"],
      }),
      getCompanyOptions: build.query<
        GetCompanyOptionsApiResponse,
        GetCompanyOptionsApiArg
      >({
        query: () => ({ url: `/company/options` }),
        providesTags: ["companies"],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            role: queryArg.role,
            active: queryArg.active,
            customer_id: queryArg.customerId,
            search: queryArg.search,
          },
        }),
        providesTags: ["members"],
      }),
      inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/invite`,
            method: "POST",
            body: queryArg.invitation,
          }),
          invalidatesTags: ["members"],
        },
      ),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
        }),
        providesTags: ["members"],
      }),
      listOpenTasks: build.query<ListOpenTasksApiResponse, ListOpenTasksApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${encodeURIComponent(String(queryArg.memberId))}/open-tasks`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["members"],
        },
      ),
      resendInvitation: build.mutation<
        ResendInvitationApiResponse,
        ResendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/resend`,
          method: "POST",
        }),
        invalidatesTags: ["members"],
      }),
      changeMemberRole: build.mutation<
        ChangeMemberRoleApiResponse,
        ChangeMemberRoleApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/role`,
          method: "PUT",
          body: queryArg.roleChange,
        }),
        invalidatesTags: ["members"],
      }),
      deactivateMember: build.mutation<
        DeactivateMemberApiResponse,
        DeactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/deactivate`,
          method: "POST",
        }),
        invalidatesTags: ["members"],
      }),
      reactivateMember: build.mutation<
        ReactivateMemberApiResponse,
        ReactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/reactivate`,
          method: "POST",
        }),
        invalidatesTags: ["members"],
      }),
      listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>(
        {
          query: (queryArg) => ({
            url: `/customers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              search: queryArg.search,
            },
          }),
          providesTags: ["customers"],
        },
      ),
      createCustomer: build.mutation<
        CreateCustomerApiResponse,
        CreateCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/customers`,
          method: "POST",
          body: queryArg.customerCreation,
        }),
        invalidatesTags: ["customers"],
      }),
      getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
        }),
        providesTags: ["customers"],
      }),
      updateCustomer: build.mutation<
        UpdateCustomerApiResponse,
        UpdateCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}`,
          method: "PUT",
          body: queryArg.customerInput,
        }),
        invalidatesTags: ["customers"],
      }),
      listCustomerAddresses: build.query<
        ListCustomerAddressesApiResponse,
        ListCustomerAddressesApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${encodeURIComponent(String(queryArg.customerId))}/addresses`,
        }),
        providesTags: ["customers"],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            delivery_date: queryArg.deliveryDate,
            status: queryArg.status,
            driver_id: queryArg.driverId,
            is_ended: queryArg.isEnded,
          },
        }),
        providesTags: ["tasks"],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          method: "POST",
          body: queryArg.taskCreation,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      getTaskCounts: build.query<GetTaskCountsApiResponse, GetTaskCountsApiArg>(
        {
          query: (queryArg) => ({
            url: `/tasks/counts`,
            params: {
              delivery_date: queryArg.deliveryDate,
              driver_id: queryArg.driverId,
            },
          }),
          providesTags: ["tasks"],
        },
      ),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
        }),
        providesTags: ["tasks"],
      }),
      editTask: build.mutation<EditTaskApiResponse, EditTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
          method: "PUT",
          body: queryArg.taskEdit,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      deleteDraft: build.mutation<DeleteDraftApiResponse, DeleteDraftApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
          method: "DELETE",
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      reassignTask: build.mutation<ReassignTaskApiResponse, ReassignTaskApiArg>(
        {
          query: (queryArg) => ({
            url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/reassign`,
            method: "POST",
            body: queryArg.reassignment,
          }),
          invalidatesTags: [
            "tasks",
            "events",
            "office",
            "attention",
            "search",
            "positions",
            "customers",
            "reports",
          ],
        },
      ),
      cancelTask: build.mutation<CancelTaskApiResponse, CancelTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      getDriverSnapshot: build.query<
        GetDriverSnapshotApiResponse,
        GetDriverSnapshotApiArg
      >({
        query: () => ({ url: `/driver/tasks` }),
        providesTags: ["tasks"],
      }),
      getDriverTask: build.query<GetDriverTaskApiResponse, GetDriverTaskApiArg>(
        {
          query: (queryArg) => ({
            url: `/driver/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
          }),
          providesTags: ["tasks"],
        },
      ),
      acceptTask: build.mutation<AcceptTaskApiResponse, AcceptTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/accept`,
          method: "POST",
          body: queryArg.acceptInput,
        }),
        invalidatesTags: ["events"],
      }),
      declineTask: build.mutation<DeclineTaskApiResponse, DeclineTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/decline`,
          method: "POST",
          body: queryArg.declineInput,
        }),
        invalidatesTags: ["events"],
      }),
      putEvent: build.mutation<PutEventApiResponse, PutEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.clientId))}`,
          method: "PUT",
          body: queryArg.eventInput,
        }),
        invalidatesTags: ["events"],
      }),
      putScan: build.mutation<PutScanApiResponse, PutScanApiArg>({
        query: (queryArg) => ({
          url: `/scans/${encodeURIComponent(String(queryArg.clientId))}`,
          method: "PUT",
          body: queryArg.scanInput,
        }),
        invalidatesTags: ["events"],
      }),
      listTaskEvents: build.query<
        ListTaskEventsApiResponse,
        ListTaskEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["events"],
      }),
      putPosition: build.mutation<PutPositionApiResponse, PutPositionApiArg>({
        query: (queryArg) => ({
          url: `/positions`,
          method: "PUT",
          body: queryArg.positionInput,
        }),
        invalidatesTags: ["positions"],
      }),
      listLiveTasks: build.query<ListLiveTasksApiResponse, ListLiveTasksApiArg>(
        {
          query: (queryArg) => ({
            url: `/positions`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["positions"],
        },
      ),
      getTaskPosition: build.query<
        GetTaskPositionApiResponse,
        GetTaskPositionApiArg
      >({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/position`,
        }),
        providesTags: ["positions"],
      }),
      getStopDetail: build.query<GetStopDetailApiResponse, GetStopDetailApiArg>(
        {
          query: (queryArg) => ({
            url: `/office/stops/${encodeURIComponent(String(queryArg.stopId))}`,
          }),
          providesTags: ["office"],
        },
      ),
      moveStops: build.mutation<MoveStopsApiResponse, MoveStopsApiArg>({
        query: (queryArg) => ({
          url: `/office/tasks/${encodeURIComponent(String(queryArg.taskId))}/move`,
          method: "POST",
          body: queryArg.move,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      rescheduleStop: build.mutation<
        RescheduleStopApiResponse,
        RescheduleStopApiArg
      >({
        query: (queryArg) => ({
          url: `/office/stops/${encodeURIComponent(String(queryArg.stopId))}/reschedule`,
          method: "POST",
          body: queryArg.transfer,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      recordOutcome: build.mutation<
        RecordOutcomeApiResponse,
        RecordOutcomeApiArg
      >({
        query: (queryArg) => ({
          url: `/office/stops/${encodeURIComponent(String(queryArg.stopId))}/outcome`,
          method: "POST",
          body: queryArg.outcomeInput,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      movePin: build.mutation<MovePinApiResponse, MovePinApiArg>({
        query: (queryArg) => ({
          url: `/office/stops/${encodeURIComponent(String(queryArg.stopId))}/pin`,
          method: "PUT",
          body: queryArg.pinInput,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      applyConflict: build.mutation<
        ApplyConflictApiResponse,
        ApplyConflictApiArg
      >({
        query: (queryArg) => ({
          url: `/office/conflicts/apply`,
          method: "POST",
          body: queryArg.conflictDecision,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      dismissConflict: build.mutation<
        DismissConflictApiResponse,
        DismissConflictApiArg
      >({
        query: (queryArg) => ({
          url: `/office/conflicts/dismiss`,
          method: "POST",
          body: queryArg.conflictDecision,
        }),
        invalidatesTags: [
          "tasks",
          "events",
          "office",
          "attention",
          "search",
          "positions",
          "customers",
          "reports",
        ],
      }),
      listAttentionItems: build.query<
        ListAttentionItemsApiResponse,
        ListAttentionItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/attention`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["attention"],
      }),
      getAttentionCount: build.query<
        GetAttentionCountApiResponse,
        GetAttentionCountApiArg
      >({
        query: () => ({ url: `/attention/count` }),
        providesTags: ["attention"],
      }),
      dismissAttentionItem: build.mutation<
        DismissAttentionItemApiResponse,
        DismissAttentionItemApiArg
      >({
        query: (queryArg) => ({
          url: `/attention/dismissals`,
          method: "POST",
          body: queryArg.dismissal,
        }),
        invalidatesTags: ["attention"],
      }),
      searchStops: build.query<SearchStopsApiResponse, SearchStopsApiArg>({
        query: (queryArg) => ({
          url: `/search/stops`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            customer_id: queryArg.customerId,
          },
        }),
        providesTags: ["search"],
      }),
      searchTasks: build.query<SearchTasksApiResponse, SearchTasksApiArg>({
        query: (queryArg) => ({
          url: `/search/tasks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
          },
        }),
        providesTags: ["search"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.mediaFile,
        }),
        invalidatesTags: ["media"],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.key))}`,
        }),
        providesTags: ["media"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.notificationSelection,
        }),
        invalidatesTags: ["notifications"],
      }),
      listDeliveries: build.query<
        ListDeliveriesApiResponse,
        ListDeliveriesApiArg
      >({
        query: (queryArg) => ({
          url: `/stops`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
          },
        }),
        providesTags: ["deliveries"],
      }),
      getDelivery: build.query<GetDeliveryApiResponse, GetDeliveryApiArg>({
        query: (queryArg) => ({
          url: `/stops/${encodeURIComponent(String(queryArg.stopId))}`,
        }),
        providesTags: ["deliveries"],
      }),
      getTrackingLink: build.query<
        GetTrackingLinkApiResponse,
        GetTrackingLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/stops/${encodeURIComponent(String(queryArg.stopId))}/tracking-link`,
        }),
        providesTags: ["tracking"],
      }),
      issueTrackingLink: build.mutation<
        IssueTrackingLinkApiResponse,
        IssueTrackingLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/stops/${encodeURIComponent(String(queryArg.stopId))}/tracking-link`,
          method: "PUT",
        }),
        invalidatesTags: ["tracking"],
      }),
      revokeTrackingLink: build.mutation<
        RevokeTrackingLinkApiResponse,
        RevokeTrackingLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/stops/${encodeURIComponent(String(queryArg.stopId))}/tracking-link`,
          method: "DELETE",
        }),
        invalidatesTags: ["tracking"],
      }),
      reissueTrackingLink: build.mutation<
        ReissueTrackingLinkApiResponse,
        ReissueTrackingLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/stops/${encodeURIComponent(String(queryArg.stopId))}/tracking-link/reissue`,
          method: "POST",
        }),
        invalidatesTags: ["tracking"],
      }),
      searchAddresses: build.query<
        SearchAddressesApiResponse,
        SearchAddressesApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ["addresses"],
      }),
      getMainTown: build.query<GetMainTownApiResponse, GetMainTownApiArg>({
        query: () => ({ url: `/addresses/main-town` }),
        providesTags: ["addresses"],
      }),
      uploadImport: build.mutation<UploadImportApiResponse, UploadImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports`,
            method: "POST",
            body: queryArg.importFile,
            params: {
              client_id: queryArg.clientId,
              file_name: queryArg.fileName,
            },
          }),
          invalidatesTags: ["imports"],
        },
      ),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      getImportTemplate: build.query<
        GetImportTemplateApiResponse,
        GetImportTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/template`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["imports"],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
        }),
        providesTags: ["imports"],
      }),
      changeImportSettings: build.mutation<
        ChangeImportSettingsApiResponse,
        ChangeImportSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
          method: "PATCH",
          body: queryArg.importSettings,
        }),
        invalidatesTags: ["imports"],
      }),
      discardImport: build.mutation<
        DiscardImportApiResponse,
        DiscardImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["imports"],
      }),
      listImportStops: build.query<
        ListImportStopsApiResponse,
        ListImportStopsApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/stops`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            state: queryArg.state,
            task_id: queryArg.taskId,
          },
        }),
        providesTags: ["imports"],
      }),
      getImportRow: build.query<GetImportRowApiResponse, GetImportRowApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/stops/${encodeURIComponent(String(queryArg.rowNumber))}`,
        }),
        providesTags: ["imports"],
      }),
      changeImportRow: build.mutation<
        ChangeImportRowApiResponse,
        ChangeImportRowApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/stops/${encodeURIComponent(String(queryArg.rowNumber))}`,
          method: "PATCH",
          body: queryArg.importStopChange,
        }),
        invalidatesTags: ["imports"],
      }),
      addImportTask: build.mutation<
        AddImportTaskApiResponse,
        AddImportTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/stops/${encodeURIComponent(String(queryArg.rowNumber))}/task`,
          method: "POST",
          body: queryArg.importTaskInput,
        }),
        invalidatesTags: ["imports"],
      }),
      listImportTasks: build.query<
        ListImportTasksApiResponse,
        ListImportTasksApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/tasks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      changeImportTask: build.mutation<
        ChangeImportTaskApiResponse,
        ChangeImportTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
          method: "PUT",
          body: queryArg.importTaskInput,
        }),
        invalidatesTags: ["imports"],
      }),
      acceptImportPins: build.mutation<
        AcceptImportPinsApiResponse,
        AcceptImportPinsApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/accept-pins`,
          method: "POST",
        }),
        invalidatesTags: ["imports"],
      }),
      skipUnfixedImportRows: build.mutation<
        SkipUnfixedImportRowsApiResponse,
        SkipUnfixedImportRowsApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/skip-unfixed`,
          method: "POST",
        }),
        invalidatesTags: ["imports"],
      }),
      commitImport: build.mutation<CommitImportApiResponse, CommitImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports/${encodeURIComponent(String(queryArg.importId))}/commit`,
            method: "POST",
            body: queryArg.importCommit,
          }),
          invalidatesTags: [
            "imports",
            "addresses",
            "tasks",
            "events",
            "office",
            "attention",
            "search",
            "positions",
            "customers",
            "reports",
          ],
        },
      ),
      getStopProof: build.query<GetStopProofApiResponse, GetStopProofApiArg>({
        query: (queryArg) => ({
          url: `/stops/${encodeURIComponent(String(queryArg.stopId))}/proof`,
        }),
        providesTags: ["proof"],
      }),
      getTaskProof: build.query<GetTaskProofApiResponse, GetTaskProofApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/proof`,
        }),
        providesTags: ["proof"],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            start_date: queryArg.startDate,
            end_date: queryArg.endDate,
          },
        }),
        providesTags: ["reports"],
      }),
      exportStops: build.query<ExportStopsApiResponse, ExportStopsApiArg>({
        query: (queryArg) => ({
          url: `/reports/export`,
          params: {
            start_date: queryArg.startDate,
            end_date: queryArg.endDate,
            format: queryArg.format,
          },
        }),
        providesTags: ["reports"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["operations"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: ["operations"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Token;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SwitchMembershipApiResponse = /** status 200 OK */ Token;
export type SwitchMembershipApiArg = {
  membershipChoice: MembershipChoice;
};
export type RenewTokenApiResponse = /** status 200 OK */ Token;
export type RenewTokenApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 OK */ Me;
export type GetMeApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ Me;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type DeleteMyDataApiResponse = unknown;
export type DeleteMyDataApiArg = void;
export type GetCompanyApiResponse = /** status 200 OK */ Company;
export type GetCompanyApiArg = void;
export type UpdateCompanyApiResponse = /** status 200 OK */ Company;
export type UpdateCompanyApiArg = {
  companyUpdate: CompanyUpdate;
};
export type GetCompanyOptionsApiResponse = /** status 200 OK */ CompanyOptions;
export type GetCompanyOptionsApiArg = void;
export type ListMembersApiResponse = /** status 200 OK */ MemberPage;
export type ListMembersApiArg = {
  cursor?: string;
  limit?: number;
  role?: Role[];
  active?: boolean;
  customerId?: string;
  search?: string;
};
export type InviteMemberApiResponse = /** status 201 Created */ Member;
export type InviteMemberApiArg = {
  invitation: Invitation;
};
export type GetMemberApiResponse = /** status 200 OK */ Member;
export type GetMemberApiArg = {
  memberId: string;
};
export type ListOpenTasksApiResponse = /** status 200 OK */ OpenTaskPage;
export type ListOpenTasksApiArg = {
  memberId: string;
  cursor?: string;
  limit?: number;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  memberId: string;
};
export type ChangeMemberRoleApiResponse = /** status 200 OK */ Member;
export type ChangeMemberRoleApiArg = {
  memberId: string;
  roleChange: RoleChange;
};
export type DeactivateMemberApiResponse = /** status 200 OK */ Member;
export type DeactivateMemberApiArg = {
  memberId: string;
};
export type ReactivateMemberApiResponse = /** status 200 OK */ Member;
export type ReactivateMemberApiArg = {
  memberId: string;
};
export type ListCustomersApiResponse = /** status 200 OK */ CustomerPage;
export type ListCustomersApiArg = {
  cursor?: string;
  limit?: number;
  /** Words of the name, phone or account number. */
  search?: string;
};
export type CreateCustomerApiResponse = /** status 201 Created */ Customer;
export type CreateCustomerApiArg = {
  customerCreation: CustomerCreation;
};
export type GetCustomerApiResponse = /** status 200 OK */ Customer;
export type GetCustomerApiArg = {
  customerId: string;
};
export type UpdateCustomerApiResponse = /** status 200 OK */ Customer;
export type UpdateCustomerApiArg = {
  customerId: string;
  customerInput: CustomerInput;
};
export type ListCustomerAddressesApiResponse =
  /** status 200 OK */ PastAddressList;
export type ListCustomerAddressesApiArg = {
  customerId: string;
};
export type ListTasksApiResponse = /** status 200 OK */ TaskSummaryPage;
export type ListTasksApiArg = {
  cursor?: string;
  limit?: number;
  deliveryDate?: string;
  status?: TaskStatus;
  driverId?: string;
  /** Only completed and cancelled tasks, or only the others. */
  isEnded?: boolean;
};
export type CreateTaskApiResponse = /** status 201 Created */ Task;
export type CreateTaskApiArg = {
  taskCreation: TaskCreation;
};
export type GetTaskCountsApiResponse = /** status 200 OK */ TaskCounts;
export type GetTaskCountsApiArg = {
  deliveryDate: string;
  driverId?: string;
};
export type GetTaskApiResponse = /** status 200 OK */ Task;
export type GetTaskApiArg = {
  taskId: string;
};
export type EditTaskApiResponse = /** status 200 OK */ Task;
export type EditTaskApiArg = {
  taskId: string;
  taskEdit: TaskEdit;
};
export type DeleteDraftApiResponse = unknown;
export type DeleteDraftApiArg = {
  taskId: string;
};
export type ReassignTaskApiResponse = /** status 200 OK */ Task;
export type ReassignTaskApiArg = {
  taskId: string;
  reassignment: Reassignment;
};
export type CancelTaskApiResponse = /** status 200 OK */ Task;
export type CancelTaskApiArg = {
  taskId: string;
};
export type GetDriverSnapshotApiResponse = /** status 200 OK */ DriverSnapshot;
export type GetDriverSnapshotApiArg = void;
export type GetDriverTaskApiResponse = /** status 200 OK */ DriverTask;
export type GetDriverTaskApiArg = {
  taskId: string;
};
export type AcceptTaskApiResponse = /** status 200 OK */ EventResult;
export type AcceptTaskApiArg = {
  taskId: string;
  acceptInput: AcceptInput;
};
export type DeclineTaskApiResponse = /** status 200 OK */ EventResult;
export type DeclineTaskApiArg = {
  taskId: string;
  declineInput: DeclineInput;
};
export type PutEventApiResponse = /** status 200 OK */ EventResult;
export type PutEventApiArg = {
  clientId: string;
  eventInput: EventInput;
};
export type PutScanApiResponse = /** status 200 OK */ EventResult;
export type PutScanApiArg = {
  clientId: string;
  scanInput: ScanInput;
};
export type ListTaskEventsApiResponse = /** status 200 OK */ EventPage;
export type ListTaskEventsApiArg = {
  taskId: string;
  cursor?: string;
  limit?: number;
};
export type PutPositionApiResponse = unknown;
export type PutPositionApiArg = {
  positionInput: PositionInput;
};
export type ListLiveTasksApiResponse = /** status 200 OK */ LiveTaskPage;
export type ListLiveTasksApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetTaskPositionApiResponse = /** status 200 OK */ TaskPosition;
export type GetTaskPositionApiArg = {
  taskId: string;
};
export type GetStopDetailApiResponse = /** status 200 OK */ StopDetail;
export type GetStopDetailApiArg = {
  stopId: string;
};
export type MoveStopsApiResponse = /** status 200 OK */ TaskReference;
export type MoveStopsApiArg = {
  taskId: string;
  move: Move;
};
export type RescheduleStopApiResponse = /** status 200 OK */ TaskReference;
export type RescheduleStopApiArg = {
  stopId: string;
  transfer: Transfer;
};
export type RecordOutcomeApiResponse = unknown;
export type RecordOutcomeApiArg = {
  stopId: string;
  outcomeInput: OutcomeInput;
};
export type MovePinApiResponse = unknown;
export type MovePinApiArg = {
  stopId: string;
  pinInput: PinInput;
};
export type ApplyConflictApiResponse = unknown;
export type ApplyConflictApiArg = {
  conflictDecision: ConflictDecision;
};
export type DismissConflictApiResponse = unknown;
export type DismissConflictApiArg = {
  conflictDecision: ConflictDecision;
};
export type ListAttentionItemsApiResponse = /** status 200 OK */ AttentionPage;
export type ListAttentionItemsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetAttentionCountApiResponse = /** status 200 OK */ AttentionCount;
export type GetAttentionCountApiArg = void;
export type DismissAttentionItemApiResponse = unknown;
export type DismissAttentionItemApiArg = {
  dismissal: Dismissal;
};
export type SearchStopsApiResponse = /** status 200 OK */ StopSearchPage;
export type SearchStopsApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  customerId?: string;
};
export type SearchTasksApiResponse = /** status 200 OK */ TaskSummaryPage;
export type SearchTasksApiArg = {
  cursor?: string;
  limit?: number;
  q: string;
};
export type UploadMediaApiResponse = /** status 201 Created */ MediaKey;
export type UploadMediaApiArg = {
  clientId: string;
  mediaFile: MediaFile;
};
export type GetMediaApiResponse = /** status 200 OK */ Blob;
export type GetMediaApiArg = {
  key: string;
};
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationSelection: NotificationSelection;
};
export type ListDeliveriesApiResponse = /** status 200 OK */ DeliveryPage;
export type ListDeliveriesApiArg = {
  cursor?: string;
  limit?: number;
  /** Words of the reference, address, recipient or a package code. */
  search?: string;
};
export type GetDeliveryApiResponse = /** status 200 OK */ Delivery;
export type GetDeliveryApiArg = {
  stopId: string;
};
export type GetTrackingLinkApiResponse = /** status 200 OK */ TrackingLink;
export type GetTrackingLinkApiArg = {
  stopId: string;
};
export type IssueTrackingLinkApiResponse = /** status 200 OK */ TrackingLink;
export type IssueTrackingLinkApiArg = {
  stopId: string;
};
export type RevokeTrackingLinkApiResponse = /** status 200 OK */ TrackingLink;
export type RevokeTrackingLinkApiArg = {
  stopId: string;
};
export type ReissueTrackingLinkApiResponse = /** status 200 OK */ TrackingLink;
export type ReissueTrackingLinkApiArg = {
  stopId: string;
};
export type SearchAddressesApiResponse = /** status 200 OK */ AddressMatchList;
export type SearchAddressesApiArg = {
  /** An address, its beginning, or coordinates. */
  query: string;
};
export type GetMainTownApiResponse = /** status 200 OK */ MainTown;
export type GetMainTownApiArg = void;
export type UploadImportApiResponse = /** status 201 Created */ ImportDetail;
export type UploadImportApiArg = {
  clientId: string;
  /** Replaces the part's file name, which phones percent-encode. */
  fileName?: string;
  importFile: ImportFile;
};
export type ListImportsApiResponse = /** status 200 OK */ ImportPage;
export type ListImportsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetImportTemplateApiResponse = /** status 200 OK */ Blob;
export type GetImportTemplateApiArg = {
  language?: Language;
};
export type GetImportApiResponse = /** status 200 OK */ ImportDetail;
export type GetImportApiArg = {
  importId: string;
};
export type ChangeImportSettingsApiResponse = /** status 200 OK */ ImportDetail;
export type ChangeImportSettingsApiArg = {
  importId: string;
  importSettings: ImportSettings;
};
export type DiscardImportApiResponse = unknown;
export type DiscardImportApiArg = {
  importId: string;
};
export type ListImportStopsApiResponse = /** status 200 OK */ ImportStopPage;
export type ListImportStopsApiArg = {
  importId: string;
  cursor?: string;
  limit?: number;
  state?: ImportStopState[];
  taskId?: string;
};
export type GetImportRowApiResponse = /** status 200 OK */ ImportStop;
export type GetImportRowApiArg = {
  importId: string;
  rowNumber: number;
};
export type ChangeImportRowApiResponse = /** status 200 OK */ ImportStop;
export type ChangeImportRowApiArg = {
  importId: string;
  rowNumber: number;
  importStopChange: ImportStopChange;
};
export type AddImportTaskApiResponse = unknown;
export type AddImportTaskApiArg = {
  importId: string;
  rowNumber: number;
  importTaskInput: ImportTaskInput;
};
export type ListImportTasksApiResponse = /** status 200 OK */ ImportTaskPage;
export type ListImportTasksApiArg = {
  importId: string;
  cursor?: string;
  limit?: number;
};
export type ChangeImportTaskApiResponse = unknown;
export type ChangeImportTaskApiArg = {
  importId: string;
  taskId: string;
  importTaskInput: ImportTaskInput;
};
export type AcceptImportPinsApiResponse = unknown;
export type AcceptImportPinsApiArg = {
  importId: string;
};
export type SkipUnfixedImportRowsApiResponse = unknown;
export type SkipUnfixedImportRowsApiArg = {
  importId: string;
};
export type CommitImportApiResponse = /** status 200 OK */ ImportSummary;
export type CommitImportApiArg = {
  importId: string;
  importCommit: ImportCommit;
};
export type GetStopProofApiResponse = /** status 200 OK */ Blob;
export type GetStopProofApiArg = {
  stopId: string;
};
export type GetTaskProofApiResponse = /** status 200 OK */ Blob;
export type GetTaskProofApiArg = {
  taskId: string;
};
export type GetReportApiResponse = /** status 200 OK */ Report;
export type GetReportApiArg = {
  startDate: string;
  endDate: string;
};
export type ExportStopsApiResponse = /** status 200 OK */ Blob;
export type ExportStopsApiArg = {
  startDate: string;
  endDate: string;
  format: ExportFormat;
};
export type GetHealthApiResponse = /** status 200 OK */ ServerStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 OK */ ServerStatus;
export type GetReadinessApiArg = void;
export type FieldError = {
  field: string;
  message: string;
};
export type ErrorBody = {
  error_code:
    | "invalid_request"
    | "unauthorized"
    | "forbidden"
    | "not_found"
    | "payload_too_large"
    | "rate_limited"
    | "server_error"
    | "service_unavailable"
    | "client_id_reused"
    | "invalid_phone"
    | "invalid_sign_in_code"
    | "sign_in_code_expired"
    | "mail_unavailable"
    | "member_exists"
    | "last_admin"
    | "customer_required"
    | "account_number_exists"
    | "task_in_progress"
    | "invalid_image"
    | "image_too_large"
    | "media_not_found"
    | "reference_exists"
    | "driver_required"
    | "stops_required"
    | "stop_incomplete"
    | "too_many_stops"
    | "stale_version"
    | "invalid_task_status"
    | "stop_not_editable"
    | "stop_rescheduled"
    | "stop_already_delivered"
    | "conflict_resolved"
    | "date_in_past"
    | "export_too_large"
    | "task_cancelled"
    | "task_reassigned"
    | "task_not_accepted"
    | "task_completed"
    | "task_scheduled"
    | "task_not_in_progress"
    | "stop_withdrawn"
    | "stop_not_pending"
    | "stop_not_reopenable"
    | "another_stop_active"
    | "attempt_not_active"
    | "already_arrived"
    | "arrival_required"
    | "attempt_has_receipt"
    | "receipt_required"
    | "feedback_required"
    | "receipt_mode_not_allowed"
    | "receiver_name_required"
    | "receipt_image_required"
    | "invalid_receipt_code"
    | "import_file_too_large"
    | "import_unpacked_too_large"
    | "import_too_many_rows"
    | "import_too_many_columns"
    | "import_too_many_sheets"
    | "import_not_spreadsheet"
    | "import_legacy_workbook"
    | "import_damaged_workbook"
    | "import_malformed_csv"
    | "import_wrong_encoding"
    | "import_uncalculated_formula"
    | "import_header_missing"
    | "import_no_rows"
    | "import_failed"
    | "import_not_editable"
    | "import_not_ready";
  message: string;
  field_errors: FieldError[];
  /** The refused event's proof was stored as a sync conflict. */
  is_conflict: boolean;
};
export type Language = "en" | "fr" | "ar";
export type CodeRequest = {
  email: string;
  language?: Language;
};
export type Token = {
  token: string;
};
export type CodeVerification = {
  email: string;
  language?: Language;
  code: string;
};
export type MembershipChoice = {
  member_id: string;
};
export type Role = "admin" | "dispatcher" | "driver" | "customer";
export type Member = {
  id: string;
  display_name: string;
  active: boolean;
  email: string;
  role: Role;
  customer_id: string | null;
  customer_name: string | null;
  push_enabled: boolean;
  language: Language | null;
  has_signed_in: boolean;
};
export type DistanceUnit = "km" | "mi";
export type Company = {
  name: string;
  time_zone: string;
  phone_region: string;
  distance_unit: DistanceUnit;
  average_speed_kmh: number;
  language: Language;
  email_on_underway: boolean;
  email_on_delivered: boolean;
  email_on_failed: boolean;
  id: string;
};
export type Membership = {
  /** The member id. */
  id: string;
  role: Role;
  company_id: string;
  company_name: string;
};
export type Me = {
  email: string;
  member: Member | null;
  company: Company | null;
  memberships: Membership[];
};
export type ProfileUpdate = {
  display_name?: string;
  push_enabled?: boolean;
  language?: Language;
};
export type CompanyUpdate = {
  name?: string;
  time_zone?: string;
  phone_region?: string;
  distance_unit?: DistanceUnit;
  average_speed_kmh?: number;
  language?: Language;
  email_on_underway?: boolean;
  email_on_delivered?: boolean;
  email_on_failed?: boolean;
};
export type CompanyOptions = {
  time_zones: string[];
  phone_regions: string[];
};
export type MemberPage = {
  next_cursor: string | null;
  items: Member[];
};
export type Invitation = {
  role: Role;
  /** Required for the customer role. */
  customer_id?: string | null;
  email: string;
  /** Defaults to the address's local part. */
  display_name?: string;
};
export type TaskStatus =
  | "draft"
  | "assigned"
  | "accepted"
  | "declined"
  | "in_progress"
  | "completed"
  | "cancelled";
export type OpenTask = {
  id: string;
  ref: string;
  delivery_date: string;
  status: TaskStatus;
};
export type OpenTaskPage = {
  next_cursor: string | null;
  items: OpenTask[];
};
export type RoleChange = {
  role: Role;
  /** Required for the customer role. */
  customer_id?: string | null;
};
export type Customer = {
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
  account_number: string | null;
};
export type CustomerPage = {
  next_cursor: string | null;
  items: Customer[];
};
export type CustomerCreation = {
  name: string;
  phone?: string | null;
  email?: string | null;
  account_number?: string | null;
  /** Chosen by the client. A retry with the same id saves the same record. */
  id?: string;
};
export type CustomerInput = {
  name: string;
  phone?: string | null;
  email?: string | null;
  account_number?: string | null;
};
export type PastAddress = {
  address: string;
  lat: number;
  lng: number;
  pin_is_approximate: boolean;
  contact_phone: string | null;
  recipient_name: string | null;
  recipient_email: string | null;
  window_start: string | null;
  window_end: string | null;
  notes: string | null;
  delivery_date: string;
};
export type PastAddressList = {
  items: PastAddress[];
};
export type MemberReference = {
  id: string;
  display_name: string;
  active: boolean;
};
export type StopStatus =
  "pending" | "underway" | "arrived" | "delivered" | "partial" | "failed";
export type TaskSummary = {
  id: string;
  ref: string;
  delivery_date: string;
  status: TaskStatus;
  decline_reason: string | null;
  accepted_at: string | null;
  started_at: string | null;
  completed_at: string | null;
  driver: MemberReference | null;
  stop_statuses: StopStatus[];
  last_seen_at: string | null;
};
export type TaskSummaryPage = {
  next_cursor: string | null;
  items: TaskSummary[];
};
export type ReceiptMode = "signature" | "photo_slip" | "code";
export type FeedbackCategory =
  | "recipient_absent"
  | "address_wrong"
  | "refused"
  | "damaged"
  | "partial"
  | "other";
export type CloseReason = "not_attempted" | "moved";
export type CustomerReference = {
  id: string;
  name: string;
};
export type Stop = {
  id: string;
  number: number;
  name: string | null;
  address: string;
  pin_is_approximate: boolean;
  contact_phone: string | null;
  order_reference: string | null;
  window_start: string | null;
  window_end: string | null;
  expected_codes: string[];
  loaded_codes: string[];
  allowed_receipt_modes: ReceiptMode[];
  notes: string | null;
  status: StopStatus;
  attempt_count: number;
  issue_category: FeedbackCategory | null;
  close_reason: CloseReason | null;
  is_recorded_by_office: boolean;
  arrived_at: string | null;
  completed_at: string | null;
  task_id: string;
  customer: CustomerReference | null;
  lat: number | null;
  lng: number | null;
  recipient_name: string | null;
  recipient_email: string | null;
  receipt_code: string | null;
  eta: string | null;
  eta_updated_at: string | null;
  underway_at: string | null;
  withdrawn_at: string | null;
  /** False once a copy of the stop has taken over. */
  is_current: boolean;
  has_open_conflict: boolean;
};
export type Task = {
  id: string;
  ref: string;
  delivery_date: string;
  status: TaskStatus;
  decline_reason: string | null;
  accepted_at: string | null;
  started_at: string | null;
  completed_at: string | null;
  driver: MemberReference | null;
  version: number;
  stops: Stop[];
};
export type StopInput = {
  id?: string | null;
  customer_id?: string | null;
  address?: string;
  lat?: number | null;
  lng?: number | null;
  pin_is_approximate?: boolean;
  contact_phone?: string | null;
  order_reference?: string | null;
  recipient_name?: string | null;
  recipient_email?: string | null;
  window_start?: string | null;
  window_end?: string | null;
  expected_codes?: string[];
  allowed_receipt_modes?: ReceiptMode[];
  notes?: string | null;
};
export type TaskCreation = {
  ref: string;
  delivery_date: string;
  driver_id?: string | null;
  stops: StopInput[];
  publish?: boolean;
  client_id: string;
};
export type StatusCount = {
  status: TaskStatus;
  task_count: number;
};
export type TaskCounts = {
  status_counts: StatusCount[];
  /** Whether the company has a task on any date. */
  has_any_task: boolean;
  stop_count: number;
  finished_stop_count: number;
  active_driver_count: number;
  on_time_rate: number | null;
};
export type TaskEdit = {
  ref: string;
  delivery_date: string;
  driver_id?: string | null;
  stops: StopInput[];
  publish?: boolean;
  version: number;
};
export type Reassignment = {
  driver_id: string;
};
export type EventFlag =
  | "far_from_stop"
  | "no_location"
  | "future_time"
  | "unmatched_scan"
  | "code_mismatch"
  | "remark";
export type AttemptOutcome =
  "delivered" | "partial" | "failed" | "retry" | "released" | "interrupted";
export type Scan = {
  id: string;
  code: string;
  matched: boolean;
  matched_code: string | null;
  scanned_at: string;
};
export type DriverReceipt = {
  mode: ReceiptMode;
  receiver_name: string;
  image_key: string | null;
  code_verified: boolean | null;
  remark: string | null;
  captured_at: string;
};
export type FeedbackOutcome = "retry" | "partial" | "failed";
export type DriverFeedback = {
  category: FeedbackCategory;
  outcome: FeedbackOutcome;
  note: string;
  photo_keys: string[];
  undelivered_codes: string[];
  created_at: string;
};
export type DriverAttempt = {
  id: string;
  started_at: string;
  arrived_at: string | null;
  arrival_distance_m: number | null;
  arrival_flags: EventFlag[];
  ended_at: string | null;
  outcome: AttemptOutcome | null;
  scans: Scan[];
  receipt: DriverReceipt | null;
  feedback: DriverFeedback | null;
};
export type DriverStop = {
  id: string;
  number: number;
  name: string;
  address: string;
  pin_is_approximate: boolean;
  contact_phone: string | null;
  order_reference: string | null;
  window_start: string | null;
  window_end: string | null;
  expected_codes: string[];
  loaded_codes: string[];
  allowed_receipt_modes: ReceiptMode[];
  notes: string | null;
  status: StopStatus;
  attempt_count: number;
  issue_category: FeedbackCategory | null;
  close_reason: CloseReason | null;
  is_recorded_by_office: boolean;
  arrived_at: string | null;
  completed_at: string | null;
  lat: number;
  lng: number;
  is_reopenable: boolean;
  attempt: DriverAttempt | null;
};
export type DriverTask = {
  id: string;
  ref: string;
  delivery_date: string;
  status: TaskStatus;
  decline_reason: string | null;
  accepted_at: string | null;
  started_at: string | null;
  completed_at: string | null;
  stops: DriverStop[];
};
export type DriverSnapshot = {
  tasks: DriverTask[];
  event_ids: string[];
};
export type EventResult = {
  id: string;
  received_at: string;
  flags: EventFlag[];
  code_verified: boolean | null;
};
export type AcceptInput = {
  client_id: string;
  at: string;
};
export type DeclineInput = {
  client_id: string;
  at: string;
  reason: string;
};
export type DriverEventType =
  | "stop_underway"
  | "stop_released"
  | "arrived"
  | "receipt"
  | "feedback"
  | "feedback_withdrawn"
  | "completed"
  | "stop_reopened"
  | "route_ended";
export type ReceiptInput = {
  mode: ReceiptMode;
  receiver_name?: string;
  image_key?: string | null;
  code?: string | null;
  remark?: string | null;
};
export type FeedbackInput = {
  category: FeedbackCategory;
  outcome: FeedbackOutcome;
  note?: string;
  photo_keys?: string[];
  undelivered_codes?: string[];
};
export type EventInput = {
  type: DriverEventType;
  task_id: string;
  stop_id?: string | null;
  attempt_id?: string | null;
  at: string;
  lat?: number | null;
  lng?: number | null;
  receipt?: ReceiptInput | null;
  feedback?: FeedbackInput | null;
};
export type ScanInput = {
  task_id: string;
  stop_id: string;
  attempt_id?: string | null;
  code: string;
  matched: boolean;
  matched_code?: string | null;
  scanned_at: string;
};
export type EventType =
  | "accepted"
  | "declined"
  | "loaded"
  | "stop_underway"
  | "stop_released"
  | "arrived"
  | "scanned"
  | "receipt"
  | "feedback"
  | "feedback_withdrawn"
  | "completed"
  | "stop_reopened"
  | "route_ended"
  | "published"
  | "edited"
  | "reassigned"
  | "cancelled"
  | "stop_added"
  | "stop_withdrawn"
  | "stop_moved"
  | "stop_rescheduled"
  | "pin_moved"
  | "outcome_recorded"
  | "conflict_applied"
  | "conflict_dismissed"
  | "task_completed";
export type StopReference = {
  id: string;
  number: number;
  address: string;
  name: string | null;
};
export type EventDetails = {
  reason?: string;
  code?: string;
  receipt_mode?: ReceiptMode;
  receiver_name?: string;
  code_verified?: boolean;
  category?: FeedbackCategory;
  photo_count?: number;
  outcome?: AttemptOutcome;
  stop_count?: number;
  target_task_id?: string;
  target_ref?: string;
  target_date?: string;
};
export type ErrorCode =
  | "invalid_request"
  | "unauthorized"
  | "forbidden"
  | "not_found"
  | "payload_too_large"
  | "rate_limited"
  | "server_error"
  | "service_unavailable"
  | "client_id_reused"
  | "invalid_phone"
  | "invalid_sign_in_code"
  | "sign_in_code_expired"
  | "mail_unavailable"
  | "member_exists"
  | "last_admin"
  | "customer_required"
  | "account_number_exists"
  | "task_in_progress"
  | "invalid_image"
  | "image_too_large"
  | "media_not_found"
  | "reference_exists"
  | "driver_required"
  | "stops_required"
  | "stop_incomplete"
  | "too_many_stops"
  | "stale_version"
  | "invalid_task_status"
  | "stop_not_editable"
  | "stop_rescheduled"
  | "stop_already_delivered"
  | "conflict_resolved"
  | "date_in_past"
  | "export_too_large"
  | "task_cancelled"
  | "task_reassigned"
  | "task_not_accepted"
  | "task_completed"
  | "task_scheduled"
  | "task_not_in_progress"
  | "stop_withdrawn"
  | "stop_not_pending"
  | "stop_not_reopenable"
  | "another_stop_active"
  | "attempt_not_active"
  | "already_arrived"
  | "arrival_required"
  | "attempt_has_receipt"
  | "receipt_required"
  | "feedback_required"
  | "receipt_mode_not_allowed"
  | "receiver_name_required"
  | "receipt_image_required"
  | "invalid_receipt_code"
  | "import_file_too_large"
  | "import_unpacked_too_large"
  | "import_too_many_rows"
  | "import_too_many_columns"
  | "import_too_many_sheets"
  | "import_not_spreadsheet"
  | "import_legacy_workbook"
  | "import_damaged_workbook"
  | "import_malformed_csv"
  | "import_wrong_encoding"
  | "import_uncalculated_formula"
  | "import_header_missing"
  | "import_no_rows"
  | "import_failed"
  | "import_not_editable"
  | "import_not_ready";
export type Event = {
  id: string;
  type: EventType;
  stop: StopReference | null;
  attempt_id: string | null;
  actor: MemberReference;
  driver: MemberReference | null;
  at: string;
  received_at: string;
  lat: number | null;
  lng: number | null;
  distance_m: number | null;
  flags: EventFlag[];
  details: EventDetails;
  refusal_code: ErrorCode | null;
};
export type EventPage = {
  next_cursor: string | null;
  items: Event[];
};
export type EtaInput = {
  stop_id: string;
  eta: string;
};
export type PositionInput = {
  task_id: string;
  stop_id?: string | null;
  lat: number;
  lng: number;
  at: string;
  etas?: EtaInput[];
};
export type Position = {
  stop_id: string | null;
  lat: number;
  lng: number;
  at: string;
};
export type LiveTask = {
  position: Position | null;
  id: string;
  ref: string;
  delivery_date: string;
  status: TaskStatus;
  decline_reason: string | null;
  accepted_at: string | null;
  started_at: string | null;
  completed_at: string | null;
  driver: MemberReference | null;
  stop_statuses: StopStatus[];
  last_seen_at: string | null;
};
export type LiveTaskPage = {
  next_cursor: string | null;
  items: LiveTask[];
};
export type TaskPosition = {
  position: Position | null;
};
export type TaskReference = {
  id: string;
  ref: string;
  delivery_date: string;
  status: TaskStatus;
  decline_reason: string | null;
  accepted_at: string | null;
  started_at: string | null;
  completed_at: string | null;
  driver: MemberReference | null;
};
export type StopWithTask = {
  id: string;
  number: number;
  name: string | null;
  address: string;
  pin_is_approximate: boolean;
  contact_phone: string | null;
  order_reference: string | null;
  window_start: string | null;
  window_end: string | null;
  expected_codes: string[];
  loaded_codes: string[];
  allowed_receipt_modes: ReceiptMode[];
  notes: string | null;
  status: StopStatus;
  attempt_count: number;
  issue_category: FeedbackCategory | null;
  close_reason: CloseReason | null;
  is_recorded_by_office: boolean;
  arrived_at: string | null;
  completed_at: string | null;
  task_id: string;
  customer: CustomerReference | null;
  lat: number | null;
  lng: number | null;
  recipient_name: string | null;
  recipient_email: string | null;
  receipt_code: string | null;
  eta: string | null;
  eta_updated_at: string | null;
  underway_at: string | null;
  withdrawn_at: string | null;
  /** False once a copy of the stop has taken over. */
  is_current: boolean;
  has_open_conflict: boolean;
  task: TaskReference;
};
export type Receipt = {
  mode: ReceiptMode;
  receiver_name: string;
  image_key: string | null;
  code_verified: boolean | null;
  remark: string | null;
  captured_at: string;
  id: string;
  code: string | null;
  lat: number | null;
  lng: number | null;
  is_refused: boolean;
};
export type Feedback = {
  category: FeedbackCategory;
  outcome: FeedbackOutcome;
  note: string;
  photo_keys: string[];
  undelivered_codes: string[];
  created_at: string;
  id: string;
  withdrawn_at: string | null;
  is_refused: boolean;
};
export type ConflictStatus = "open" | "applied" | "dismissed";
export type Attempt = {
  id: string;
  started_at: string;
  arrived_at: string | null;
  arrival_distance_m: number | null;
  arrival_flags: EventFlag[];
  ended_at: string | null;
  outcome: AttemptOutcome | null;
  scans: Scan[];
  actor: MemberReference;
  arrival_lat: number | null;
  arrival_lng: number | null;
  receipt: Receipt | null;
  feedback: Feedback | null;
  receipts: Receipt[];
  feedback_reports: Feedback[];
  office_reason: string | null;
  is_corrected: boolean;
  conflict_status: ConflictStatus | null;
  refusal_code: ErrorCode | null;
};
export type StopDetail = {
  stop: StopWithTask;
  attempts: Attempt[];
  current_attempt_id: string | null;
  linked_stops: StopWithTask[];
};
export type NewTargetTask = {
  ref: string;
  delivery_date: string;
  driver_id: string;
};
export type Move = {
  client_id: string;
  target_task_id?: string | null;
  new_task?: NewTargetTask | null;
  stop_ids: string[];
};
export type Transfer = {
  client_id: string;
  target_task_id?: string | null;
  new_task?: NewTargetTask | null;
};
export type OfficeOutcome = "delivered" | "partial" | "failed" | "pending";
export type OutcomeInput = {
  client_id: string;
  outcome: OfficeOutcome;
  reason: string;
  receiver_name?: string;
  image_key?: string | null;
  category?: FeedbackCategory | null;
  undelivered_codes?: string[];
};
export type PinInput = {
  lat: number;
  lng: number;
};
export type ConflictDecision = {
  attempt_id: string;
};
export type AttentionKind =
  | "sync_conflict"
  | "no_active_driver"
  | "declined"
  | "not_accepted"
  | "silent_driver"
  | "late_stop"
  | "overdue_task"
  | "failed_stop"
  | "partial_stop"
  | "code_mismatch"
  | "flagged_arrival";
export type AttentionAttempt = {
  id: string;
  actor: MemberReference;
  arrival_lat: number | null;
  arrival_lng: number | null;
  arrival_distance_m: number | null;
  arrival_flags: EventFlag[];
  refusal_code: ErrorCode | null;
};
export type AttentionItem = {
  key: string;
  kind: AttentionKind;
  at: string;
  task: TaskReference;
  stop: Stop | null;
  attempt: AttentionAttempt | null;
};
export type AttentionPage = {
  next_cursor: string | null;
  items: AttentionItem[];
};
export type AttentionCount = {
  item_count: number;
};
export type Dismissal = {
  key: string;
};
export type StopSearchPage = {
  next_cursor: string | null;
  items: StopWithTask[];
};
export type MediaKey = {
  key: string;
};
export type MediaFile = {
  file: Blob;
};
export type NotificationType =
  | "task_accepted"
  | "task_declined"
  | "feedback_filed"
  | "task_completed"
  | "sync_conflict"
  | "stop_late"
  | "driver_silent"
  | "task_assigned"
  | "task_changed"
  | "task_reassigned"
  | "task_cancelled"
  | "stop_underway"
  | "stop_delivered"
  | "stop_partial"
  | "stop_failed";
export type NotificationParameters = {
  task_ref: string | null;
  delivery_date: string | null;
  stop_number: number | null;
  address: string | null;
  reason: string | null;
  category: string | null;
};
export type Notification = {
  id: number;
  type: NotificationType;
  task_id: string | null;
  stop_id: string | null;
  driver: MemberReference | null;
  parameters: NotificationParameters;
  created_at: string;
  read_at: string | null;
};
export type NotificationPage = {
  next_cursor: string | null;
  items: Notification[];
  unread_count: number;
};
export type NotificationSelection = {
  /** Omit it to select every notification. */
  ids?: number[];
};
export type DeliveryStatus =
  | "scheduled"
  | "underway"
  | "arrived"
  | "delivered"
  | "partial"
  | "failed"
  | "cancelled";
export type DeliveryPosition = {
  lat: number;
  lng: number;
  at: string;
};
export type DeliveryOutcome =
  "delivered" | "partial" | "failed" | "retry" | "not_attempted";
export type DeliveryReceipt = {
  mode: ReceiptMode;
  receiver_name: string;
  image_key: string | null;
  code_verified: boolean | null;
  remark: string | null;
  captured_at: string;
};
export type DeliveryAttempt = {
  id: string;
  outcome: DeliveryOutcome;
  arrived_at: string | null;
  ended_at: string;
  issue_category: FeedbackCategory | null;
  undelivered_codes: string[];
  receipt: DeliveryReceipt | null;
  is_recorded_by_office: boolean;
};
export type Delivery = {
  /** The id of the current stop. */
  id: string;
  /** The order reference, or else the task's. */
  reference: string;
  status: DeliveryStatus;
  delivery_date: string;
  window_start: string | null;
  window_end: string | null;
  address: string;
  lat: number;
  lng: number;
  recipient_name: string | null;
  package_codes: string[];
  driver_first_name: string | null;
  position: DeliveryPosition | null;
  eta: string | null;
  eta_updated_at: string | null;
  receipt_code: string | null;
  confirmed_at: string | null;
  underway_at: string | null;
  arrived_at: string | null;
  completed_at: string | null;
  final_attempt: DeliveryAttempt | null;
  earlier_attempts: DeliveryAttempt[];
};
export type DeliveryPage = {
  next_cursor: string | null;
  items: Delivery[];
};
export type TrackingLinkStatus = "none" | "active" | "revoked" | "expired";
export type TrackingLink = {
  status: TrackingLinkStatus;
  /** Set while the link is active. */
  url: string | null;
  /** Null until the stop ends. */
  expires_at: string | null;
};
export type Precision =
  "coordinates" | "confirmed_pin" | "house" | "street" | "postcode" | "town";
export type AddressMatch = {
  label: string;
  lat: number;
  lng: number;
  precision: Precision;
  /** False only when the match is the one building that the whole query names. */
  needs_confirmation: boolean;
  /** The company's deliveries at a confirmed pin. */
  delivery_count: number;
};
export type AddressMatchList = {
  items: AddressMatch[];
};
export type Town = {
  label: string;
  lat: number;
  lng: number;
};
export type MainTown = {
  town: Town | null;
};
export type ImportStatus =
  "reading" | "checking" | "in_review" | "failed" | "saved" | "published";
export type ImportField =
  | "task_ref"
  | "delivery_date"
  | "driver"
  | "zone"
  | "order_reference"
  | "customer_name"
  | "first_name"
  | "last_name"
  | "account_number"
  | "recipient_name"
  | "recipient_email"
  | "contact_phone"
  | "house_number"
  | "address"
  | "address_line_2"
  | "city"
  | "region"
  | "postcode"
  | "country"
  | "latitude"
  | "longitude"
  | "expected_codes"
  | "receipt_modes"
  | "window_start"
  | "window_end"
  | "window"
  | "notes"
  | "order_status"
  | "cancelled_at";
export type ImportColumn = {
  header: string;
  sample_value: string;
  field: ImportField | null;
};
export type ImportGrouping =
  "task_ref" | "driver" | "zone" | "postcode" | "none";
export type DateOrder = "day_first" | "month_first";
export type ImportShipper = {
  id: string;
  name: string;
};
export type ImportQuestion =
  | "address_column"
  | "date_order"
  | "default_date"
  | "receipt_modes"
  | "shipper"
  | "grouping";
export type ImportCounts = {
  total_count: number;
  /** With total_count, the progress of checking. */
  checked_count: number;
  ready_count: number;
  to_check_count: number;
  /** Stops with an error, or with no pin. */
  to_fix_count: number;
  skipped_count: number;
  /** Stops with an error. These also block saving drafts. */
  invalid_count: number;
  unconfirmed_pin_count: number;
  task_count: number;
  no_driver_task_count: number;
  taken_ref_task_count: number;
};
export type ImportSummary = {
  id: string;
  file_name: string;
  status: ImportStatus;
  created_at: string;
  created_task_count: number;
  created_stop_count: number;
  created_customer_count: number;
  first_delivery_date: string | null;
};
export type ImportDetail = {
  id: string;
  file_name: string;
  status: ImportStatus;
  created_at: string;
  created_task_count: number;
  created_stop_count: number;
  created_customer_count: number;
  first_delivery_date: string | null;
  error_code: ErrorCode | null;
  error_row_number: number | null;
  sheet_name: string | null;
  sheet_names: string[];
  columns: ImportColumn[];
  grouping: ImportGrouping | null;
  groupings: ImportGrouping[];
  date_order: DateOrder | null;
  default_date: string | null;
  default_receipt_modes: ReceiptMode[];
  shipper: ImportShipper | null;
  questions: ImportQuestion[];
  /** An example for the date_order question. */
  ambiguous_date: string | null;
  counts: ImportCounts;
  earlier_upload: ImportSummary | null;
};
export type ImportFile = {
  file: Blob;
};
export type ImportPage = {
  next_cursor: string | null;
  items: ImportSummary[];
};
export type ImportSettings = {
  sheet_name?: string;
  /** The field of each column, or null for a column that is not imported. */
  column_fields?: (ImportField | null)[];
  grouping?: ImportGrouping;
  date_order?: DateOrder;
  default_date?: string;
  default_receipt_modes?: ReceiptMode[];
  /** The customer of every stop, if there is one. */
  shipper_id?: string | null;
};
export type ImportStopState = "to_fix" | "to_check" | "ready" | "skipped";
export type SkipReason = "cancelled" | "no_values";
export type ImportValues = {
  task_ref: string;
  delivery_date: string;
  order_reference: string;
  customer_name: string;
  account_number: string;
  recipient_name: string;
  recipient_email: string;
  contact_phone: string;
  address: string;
  expected_codes: string;
  receipt_modes: string;
  window: string;
  window_start: string;
  window_end: string;
  notes: string;
};
export type CellErrorCode =
  | "missing_address"
  | "missing_name"
  | "invalid_date"
  | "ambiguous_date"
  | "invalid_phone"
  | "invalid_email"
  | "invalid_time"
  | "invalid_window"
  | "invalid_coordinates"
  | "invalid_receipt_mode"
  | "rounded_number"
  | "formula_error"
  | "too_many_codes"
  | "too_long"
  | "extra_cells";
export type ImportCellError = {
  row_number: number;
  field: ImportField | null;
  column_name: string | null;
  cell_value: string;
  error_code: CellErrorCode;
};
export type ImportPinStatus =
  "missing" | "unconfirmed" | "approximate" | "confirmed";
export type ImportStop = {
  row_number: number;
  state: ImportStopState;
  skip_reason: SkipReason | null;
  values: ImportValues;
  errors: ImportCellError[];
  duplicate_code: string | null;
  duplicate_row_number: number | null;
  pin_status: ImportPinStatus;
  lat: number | null;
  lng: number | null;
  precision: Precision | null;
  match_label: string | null;
  task_id: string | null;
  task_ref: string | null;
  delivery_date: string | null;
};
export type ImportStopPage = {
  next_cursor: string | null;
  items: ImportStop[];
};
export type ImportEdits = {
  task_ref?: string;
  delivery_date?: string;
  order_reference?: string;
  customer_name?: string;
  account_number?: string;
  recipient_name?: string;
  recipient_email?: string;
  contact_phone?: string;
  address?: string;
  expected_codes?: string;
  receipt_modes?: string;
  window?: string;
  window_start?: string;
  window_end?: string;
  notes?: string;
};
export type ImportPin = {
  lat: number;
  lng: number;
  is_approximate: boolean;
};
export type ImportStopChange = {
  /** Cell text, read like the file's own. */
  values?: ImportEdits;
  pin?: ImportPin;
  is_skipped?: boolean;
  task_id?: string;
};
export type ImportTaskInput = {
  ref: string;
  delivery_date: string;
  driver_id: string | null;
};
export type ImportTask = {
  id: string;
  ref: string;
  delivery_date: string;
  driver: MemberReference | null;
  unmatched_drivers: string[];
  stop_count: number;
  is_ref_taken: boolean;
  needs_driver: boolean;
};
export type ImportTaskPage = {
  next_cursor: string | null;
  items: ImportTask[];
};
export type ImportCommit = {
  publish: boolean;
  /** Leave out the stops that have errors. */
  skip_invalid?: boolean;
};
export type Figures = {
  delivered_count: number;
  partial_count: number;
  failed_count: number;
  open_count: number;
  delivered_rate: number | null;
  first_attempt_rate: number | null;
  on_time_rate: number | null;
  median_on_site_seconds: number | null;
};
export type DayFigures = {
  delivered_count: number;
  partial_count: number;
  failed_count: number;
  open_count: number;
  delivered_rate: number | null;
  first_attempt_rate: number | null;
  on_time_rate: number | null;
  median_on_site_seconds: number | null;
  date: string;
};
export type DriverFigures = {
  delivered_count: number;
  partial_count: number;
  failed_count: number;
  open_count: number;
  delivered_rate: number | null;
  first_attempt_rate: number | null;
  on_time_rate: number | null;
  median_on_site_seconds: number | null;
  driver: MemberReference;
};
export type FailureReason = {
  category: FeedbackCategory | null;
  stop_count: number;
};
export type Report = {
  totals: Figures;
  days: DayFigures[];
  drivers: DriverFigures[];
  failure_reasons: FailureReason[];
};
export type ExportFormat = "csv" | "xlsx";
export type ServerStatus = {
  status: string;
};
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSwitchMembershipMutation,
  useRenewTokenMutation,
  useSignOutMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateProfileMutation,
  useDeleteMyDataMutation,
  useGetCompanyQuery,
  useLazyGetCompanyQuery,
  useUpdateCompanyMutation,
  useGetCompanyOptionsQuery,
  useLazyGetCompanyOptionsQuery,
  useListMembersQuery,
  useLazyListMembersQuery,
  useInviteMemberMutation,
  useGetMemberQuery,
  useLazyGetMemberQuery,
  useListOpenTasksQuery,
  useLazyListOpenTasksQuery,
  useResendInvitationMutation,
  useChangeMemberRoleMutation,
  useDeactivateMemberMutation,
  useReactivateMemberMutation,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useUpdateCustomerMutation,
  useListCustomerAddressesQuery,
  useLazyListCustomerAddressesQuery,
  useListTasksQuery,
  useLazyListTasksQuery,
  useCreateTaskMutation,
  useGetTaskCountsQuery,
  useLazyGetTaskCountsQuery,
  useGetTaskQuery,
  useLazyGetTaskQuery,
  useEditTaskMutation,
  useDeleteDraftMutation,
  useReassignTaskMutation,
  useCancelTaskMutation,
  useGetDriverSnapshotQuery,
  useLazyGetDriverSnapshotQuery,
  useGetDriverTaskQuery,
  useLazyGetDriverTaskQuery,
  useAcceptTaskMutation,
  useDeclineTaskMutation,
  usePutEventMutation,
  usePutScanMutation,
  useListTaskEventsQuery,
  useLazyListTaskEventsQuery,
  usePutPositionMutation,
  useListLiveTasksQuery,
  useLazyListLiveTasksQuery,
  useGetTaskPositionQuery,
  useLazyGetTaskPositionQuery,
  useGetStopDetailQuery,
  useLazyGetStopDetailQuery,
  useMoveStopsMutation,
  useRescheduleStopMutation,
  useRecordOutcomeMutation,
  useMovePinMutation,
  useApplyConflictMutation,
  useDismissConflictMutation,
  useListAttentionItemsQuery,
  useLazyListAttentionItemsQuery,
  useGetAttentionCountQuery,
  useLazyGetAttentionCountQuery,
  useDismissAttentionItemMutation,
  useSearchStopsQuery,
  useLazySearchStopsQuery,
  useSearchTasksQuery,
  useLazySearchTasksQuery,
  useUploadMediaMutation,
  useGetMediaQuery,
  useLazyGetMediaQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useListDeliveriesQuery,
  useLazyListDeliveriesQuery,
  useGetDeliveryQuery,
  useLazyGetDeliveryQuery,
  useGetTrackingLinkQuery,
  useLazyGetTrackingLinkQuery,
  useIssueTrackingLinkMutation,
  useRevokeTrackingLinkMutation,
  useReissueTrackingLinkMutation,
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useGetMainTownQuery,
  useLazyGetMainTownQuery,
  useUploadImportMutation,
  useListImportsQuery,
  useLazyListImportsQuery,
  useGetImportTemplateQuery,
  useLazyGetImportTemplateQuery,
  useGetImportQuery,
  useLazyGetImportQuery,
  useChangeImportSettingsMutation,
  useDiscardImportMutation,
  useListImportStopsQuery,
  useLazyListImportStopsQuery,
  useGetImportRowQuery,
  useLazyGetImportRowQuery,
  useChangeImportRowMutation,
  useAddImportTaskMutation,
  useListImportTasksQuery,
  useLazyListImportTasksQuery,
  useChangeImportTaskMutation,
  useAcceptImportPinsMutation,
  useSkipUnfixedImportRowsMutation,
  useCommitImportMutation,
  useGetStopProofQuery,
  useLazyGetStopProofQuery,
  useGetTaskProofQuery,
  useLazyGetTaskProofQuery,
  useGetReportQuery,
  useLazyGetReportQuery,
  useExportStopsQuery,
  useLazyExportStopsQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
} = injectedRtkApi;
