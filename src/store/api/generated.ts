import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "session",
  "companies",
  "members",
  "customers",
  "media",
  "notifications",
  "addresses",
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
          body: queryArg.customerInput,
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
  customerInput: CustomerInput;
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
export type SearchAddressesApiResponse = /** status 200 OK */ AddressMatchList;
export type SearchAddressesApiArg = {
  /** An address, its beginning, or coordinates. */
  query: string;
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
    | "invalid_receipt_code";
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
export type MemberReference = {
  id: string;
  display_name: string;
  active: boolean;
};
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
  useUploadMediaMutation,
  useGetMediaQuery,
  useLazyGetMediaQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
} = injectedRtkApi;
