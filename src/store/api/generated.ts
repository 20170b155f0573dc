import { baseApi as api } from "./baseApi";
export const addTagTypes = ["addresses", "operations"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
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
export type SearchAddressesApiResponse = /** status 200 OK */ AddressMatchList;
export type SearchAddressesApiArg = {
  /** An address, its beginning, or coordinates. */
  query: string;
};
export type GetHealthApiResponse = /** status 200 OK */ ServerStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 OK */ ServerStatus;
export type GetReadinessApiArg = void;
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
export type ServerStatus = {
  status: string;
};
export const {
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
} = injectedRtkApi;
