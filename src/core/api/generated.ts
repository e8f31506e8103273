import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: queryArg => ({
        url: `/alerts`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          kind: queryArg.kind,
          unreadOnly: queryArg.unreadOnly,
        },
      }),
    }),
    markAlertsRead: build.mutation<MarkAlertsReadApiResponse, MarkAlertsReadApiArg>({
      query: queryArg => ({url: `/alerts/read`, method: 'POST', body: queryArg.alertReadRequest}),
    }),
    markAllAlertsRead: build.mutation<MarkAllAlertsReadApiResponse, MarkAllAlertsReadApiArg>({
      query: () => ({url: `/alerts/read-all`, method: 'POST'}),
    }),
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: queryArg => ({url: `/auth/login`, method: 'POST', body: queryArg.loginRequest}),
    }),
    revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
      query: () => ({url: `/auth/logout`, method: 'POST'}),
    }),
    renewSession: build.mutation<RenewSessionApiResponse, RenewSessionApiArg>({
      query: () => ({url: `/auth/renew`, method: 'POST'}),
    }),
    completeSso: build.query<CompleteSsoApiResponse, CompleteSsoApiArg>({
      query: () => ({url: `/auth/sso/callback`}),
    }),
    exchangeSsoCode: build.mutation<ExchangeSsoCodeApiResponse, ExchangeSsoCodeApiArg>({
      query: queryArg => ({
        url: `/auth/sso/exchange`,
        method: 'POST',
        body: queryArg.ssoExchangeRequest,
      }),
    }),
    startSso: build.query<StartSsoApiResponse, StartSsoApiArg>({
      query: queryArg => ({
        url: `/auth/sso/start`,
        params: {
          codeChallenge: queryArg.codeChallenge,
          redirectUri: queryArg.redirectUri,
        },
      }),
    }),
    listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
      query: queryArg => ({
        url: `/conversations`,
        params: {
          limit: queryArg.limit,
          scope: queryArg.scope,
          name: queryArg.name,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createConversation: build.mutation<CreateConversationApiResponse, CreateConversationApiArg>({
      query: queryArg => ({
        url: `/conversations`,
        method: 'POST',
        body: queryArg.conversationCreateRequest,
      }),
    }),
    listConversationVersions: build.query<
      ListConversationVersionsApiResponse,
      ListConversationVersionsApiArg
    >({
      query: () => ({url: `/conversations/versions`}),
    }),
    getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
      }),
    }),
    updateChannel: build.mutation<UpdateChannelApiResponse, UpdateChannelApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        method: 'PATCH',
        body: queryArg.channelUpdateRequest,
      }),
    }),
    listMessageChanges: build.query<ListMessageChangesApiResponse, ListMessageChangesApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/changes`,
        params: {
          limit: queryArg.limit,
          afterRevision: queryArg.afterRevision,
        },
      }),
    }),
    listConversationFiles: build.query<
      ListConversationFilesApiResponse,
      ListConversationFilesApiArg
    >({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/files`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    addMembers: build.mutation<AddMembersApiResponse, AddMembersApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/members`,
        method: 'POST',
        body: queryArg.membersAddRequest,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/members/${encodeURIComponent(String(queryArg.memberId))}`,
        method: 'DELETE',
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          direction: queryArg.direction,
        },
      }),
    }),
    setNotifyPref: build.mutation<SetNotifyPrefApiResponse, SetNotifyPrefApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/notify-pref`,
        method: 'PUT',
        body: queryArg.notifyPrefRequest,
      }),
    }),
    listReadPositions: build.query<ListReadPositionsApiResponse, ListReadPositionsApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read-positions`,
      }),
    }),
    listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
      query: queryArg => ({
        url: `/customers`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          name: queryArg.name,
        },
      }),
    }),
    uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
      query: queryArg => ({url: `/files`, method: 'POST', body: queryArg.fileUploadRequest}),
    }),
    getThumbnailAccess: build.query<GetThumbnailAccessApiResponse, GetThumbnailAccessApiArg>({
      query: () => ({url: `/files/thumbnail-access`}),
    }),
    getFile: build.query<GetFileApiResponse, GetFileApiArg>({
      query: queryArg => ({url: `/files/${encodeURIComponent(String(queryArg.fileId))}`}),
    }),
    downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
      query: queryArg => ({
        url: `/files/${encodeURIComponent(String(queryArg.fileId))}/content`,
        params: {
          variant: queryArg.variant,
          token: queryArg.token,
        },
      }),
    }),
    setFileKind: build.mutation<SetFileKindApiResponse, SetFileKindApiArg>({
      query: queryArg => ({
        url: `/files/${encodeURIComponent(String(queryArg.fileId))}/kind`,
        method: 'PUT',
        body: queryArg.fileKindRequest,
      }),
    }),
    setFileLoad: build.mutation<SetFileLoadApiResponse, SetFileLoadApiArg>({
      query: queryArg => ({
        url: `/files/${encodeURIComponent(String(queryArg.fileId))}/load`,
        method: 'PUT',
        body: queryArg.fileLoadRequest,
      }),
    }),
    shareFileToLoadChannel: build.mutation<
      ShareFileToLoadChannelApiResponse,
      ShareFileToLoadChannelApiArg
    >({
      query: queryArg => ({
        url: `/files/${encodeURIComponent(String(queryArg.fileId))}/share`,
        method: 'POST',
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: () => ({url: `/home`}),
    }),
    listLanes: build.query<ListLanesApiResponse, ListLanesApiArg>({
      query: queryArg => ({
        url: `/lanes`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          name: queryArg.name,
        },
      }),
    }),
    listLoads: build.query<ListLoadsApiResponse, ListLoadsApiArg>({
      query: queryArg => ({
        url: `/loads`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          status: queryArg.status,
          scope: queryArg.scope,
          text: queryArg.text,
        },
      }),
    }),
    getLoad: build.query<GetLoadApiResponse, GetLoadApiArg>({
      query: queryArg => ({url: `/loads/${encodeURIComponent(String(queryArg.loadId))}`}),
    }),
    openLoadChannel: build.mutation<OpenLoadChannelApiResponse, OpenLoadChannelApiArg>({
      query: queryArg => ({
        url: `/loads/${encodeURIComponent(String(queryArg.loadId))}/channel`,
        method: 'POST',
      }),
    }),
    deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`,
        method: 'DELETE',
      }),
    }),
    getMessage: build.query<GetMessageApiResponse, GetMessageApiArg>({
      query: queryArg => ({url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`}),
    }),
    editMessage: build.mutation<EditMessageApiResponse, EditMessageApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`,
        method: 'PATCH',
        body: queryArg.messageEditRequest,
      }),
    }),
    getEmailBody: build.query<GetEmailBodyApiResponse, GetEmailBodyApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/email`,
      }),
    }),
    answerCustomer: build.mutation<AnswerCustomerApiResponse, AnswerCustomerApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/email/answers`,
        method: 'POST',
        body: queryArg.emailAnswerRequest,
      }),
    }),
    retryEmailAnswer: build.mutation<RetryEmailAnswerApiResponse, RetryEmailAnswerApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/email/retry`,
        method: 'POST',
      }),
    }),
    acknowledgeEscalation: build.mutation<
      AcknowledgeEscalationApiResponse,
      AcknowledgeEscalationApiArg
    >({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/escalation/acknowledge`,
        method: 'POST',
      }),
    }),
    resolveEscalation: build.mutation<ResolveEscalationApiResponse, ResolveEscalationApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/escalation/resolve`,
        method: 'POST',
      }),
    }),
    setReaction: build.mutation<SetReactionApiResponse, SetReactionApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/reactions`,
        method: 'PUT',
        body: queryArg.reactionRequest,
      }),
    }),
    markThreadRead: build.mutation<MarkThreadReadApiResponse, MarkThreadReadApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/read-position`,
        method: 'PUT',
        body: queryArg.threadReadRequest,
      }),
    }),
    listReplies: build.query<ListRepliesApiResponse, ListRepliesApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/replies`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          direction: queryArg.direction,
        },
      }),
    }),
    getNotificationSwitches: build.query<
      GetNotificationSwitchesApiResponse,
      GetNotificationSwitchesApiArg
    >({
      query: () => ({url: `/notification-switches`}),
    }),
    setNotificationSwitch: build.mutation<
      SetNotificationSwitchApiResponse,
      SetNotificationSwitchApiArg
    >({
      query: queryArg => ({
        url: `/notification-switches`,
        method: 'PUT',
        body: queryArg.notificationSwitchRequest,
      }),
    }),
    listWaitingApprovals: build.query<ListWaitingApprovalsApiResponse, ListWaitingApprovalsApiArg>({
      query: () => ({url: `/operator-actions/waiting`}),
    }),
    decideOperatorAction: build.mutation<
      DecideOperatorActionApiResponse,
      DecideOperatorActionApiArg
    >({
      query: queryArg => ({
        url: `/operator-actions/${encodeURIComponent(String(queryArg.actionId))}/decision`,
        method: 'POST',
        body: queryArg.decisionRequest,
      }),
    }),
    retryOperatorAction: build.mutation<RetryOperatorActionApiResponse, RetryOperatorActionApiArg>({
      query: queryArg => ({
        url: `/operator-actions/${encodeURIComponent(String(queryArg.actionId))}/retry`,
        method: 'POST',
      }),
    }),
    listOperators: build.query<ListOperatorsApiResponse, ListOperatorsApiArg>({
      query: () => ({url: `/operators`}),
    }),
    searchRecords: build.query<SearchRecordsApiResponse, SearchRecordsApiArg>({
      query: queryArg => ({
        url: `/search`,
        params: {
          limit: queryArg.limit,
          q: queryArg.q,
          filters: queryArg.filters,
          type: queryArg['type'],
          cursor: queryArg.cursor,
        },
      }),
    }),
    countSearchResults: build.query<CountSearchResultsApiResponse, CountSearchResultsApiArg>({
      query: queryArg => ({
        url: `/search/counts`,
        params: {
          q: queryArg.q,
          filters: queryArg.filters,
        },
      }),
    }),
    listSearchSuggestions: build.query<
      ListSearchSuggestionsApiResponse,
      ListSearchSuggestionsApiArg
    >({
      query: queryArg => ({
        url: `/search/suggestions`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
      query: queryArg => ({
        url: `/users`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as api};
export type ListAlertsApiResponse = /** status 200 Successful response */ AlertPage;
export type ListAlertsApiArg = {
  limit?: number;
  cursor?: string | null;
  kind?: AlertKind | null;
  unreadOnly?: boolean;
};
export type MarkAlertsReadApiResponse = unknown;
export type MarkAlertsReadApiArg = {
  alertReadRequest: AlertReadRequest;
};
export type MarkAllAlertsReadApiResponse = unknown;
export type MarkAllAlertsReadApiArg = void;
export type CreateSessionApiResponse = /** status 200 Successful response */ Session;
export type CreateSessionApiArg = {
  loginRequest: LoginRequest;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type RenewSessionApiResponse = /** status 200 Successful response */ Session;
export type RenewSessionApiArg = void;
export type CompleteSsoApiResponse = unknown;
export type CompleteSsoApiArg = void;
export type ExchangeSsoCodeApiResponse = /** status 200 Successful response */ Session;
export type ExchangeSsoCodeApiArg = {
  ssoExchangeRequest: SsoExchangeRequest;
};
export type StartSsoApiResponse = unknown;
export type StartSsoApiArg = {
  codeChallenge: string;
  redirectUri?: string;
};
export type ListConversationsApiResponse = /** status 200 Successful response */ ConversationPage;
export type ListConversationsApiArg = {
  limit?: number;
  scope?: 'readable' | 'joined' | 'public';
  name?: string;
  cursor?: string | null;
};
export type CreateConversationApiResponse = /** status 200 Successful response */ Conversation;
export type CreateConversationApiArg = {
  conversationCreateRequest: ConversationCreateRequest;
};
export type ListConversationVersionsApiResponse =
  /** status 200 Successful response */ ConversationVersionPage;
export type ListConversationVersionsApiArg = void;
export type GetConversationApiResponse = /** status 200 Successful response */ Conversation;
export type GetConversationApiArg = {
  conversationId: string;
};
export type UpdateChannelApiResponse = /** status 200 Successful response */ Conversation;
export type UpdateChannelApiArg = {
  conversationId: string;
  channelUpdateRequest: ChannelUpdateRequest;
};
export type ListMessageChangesApiResponse = /** status 200 Successful response */ MessageChanges;
export type ListMessageChangesApiArg = {
  conversationId: string;
  limit?: number;
  afterRevision: number;
};
export type ListConversationFilesApiResponse = /** status 200 Successful response */ PostedFilePage;
export type ListConversationFilesApiArg = {
  conversationId: string;
  limit?: number;
  cursor?: string | null;
};
export type AddMembersApiResponse = /** status 200 Successful response */ Conversation;
export type AddMembersApiArg = {
  conversationId: string;
  membersAddRequest: MembersAddRequest;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  conversationId: string;
  memberId: string;
};
export type ListMessagesApiResponse = /** status 200 Successful response */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  limit?: number;
  cursor?: number | null;
  direction?: 'older' | 'newer';
};
export type SetNotifyPrefApiResponse = /** status 200 Successful response */ NotifyPref;
export type SetNotifyPrefApiArg = {
  conversationId: string;
  notifyPrefRequest: NotifyPrefRequest;
};
export type ListReadPositionsApiResponse = /** status 200 Successful response */ ReadPositionPage;
export type ListReadPositionsApiArg = {
  conversationId: string;
};
export type ListCustomersApiResponse = /** status 200 Successful response */ CustomerPage;
export type ListCustomersApiArg = {
  limit?: number;
  cursor?: string | null;
  name?: string;
};
export type UploadFileApiResponse = /** status 200 Successful response */ FileRecord;
export type UploadFileApiArg = {
  fileUploadRequest: FileUploadRequest;
};
export type GetThumbnailAccessApiResponse = /** status 200 Successful response */ ThumbnailAccess;
export type GetThumbnailAccessApiArg = void;
export type GetFileApiResponse = /** status 200 Successful response */ FileDetail;
export type GetFileApiArg = {
  fileId: string;
};
export type DownloadFileApiResponse = /** status 200 File data */ Blob;
export type DownloadFileApiArg = {
  fileId: string;
  variant: Variant;
  token: string;
};
export type SetFileKindApiResponse = /** status 200 Successful response */ FileRecord;
export type SetFileKindApiArg = {
  fileId: string;
  fileKindRequest: FileKindRequest;
};
export type SetFileLoadApiResponse = /** status 200 Successful response */ FileRecord;
export type SetFileLoadApiArg = {
  fileId: string;
  fileLoadRequest: FileLoadRequest;
};
export type ShareFileToLoadChannelApiResponse = /** status 200 Successful response */ Message;
export type ShareFileToLoadChannelApiArg = {
  fileId: string;
};
export type GetHealthApiResponse = /** status 200 Successful response */ Health;
export type GetHealthApiArg = void;
export type GetHomeApiResponse = /** status 200 Successful response */ Home;
export type GetHomeApiArg = void;
export type ListLanesApiResponse = /** status 200 Successful response */ LanePage;
export type ListLanesApiArg = {
  limit?: number;
  cursor?: string | null;
  name?: string;
};
export type ListLoadsApiResponse = /** status 200 Successful response */ LoadPage;
export type ListLoadsApiArg = {
  limit?: number;
  cursor?: string | null;
  status?: LoadStatus | null;
  scope?: 'all' | 'current';
  text?: string;
};
export type GetLoadApiResponse = /** status 200 Successful response */ LoadDetail;
export type GetLoadApiArg = {
  loadId: string;
};
export type OpenLoadChannelApiResponse = /** status 200 Successful response */ Conversation;
export type OpenLoadChannelApiArg = {
  loadId: string;
};
export type DeleteMessageApiResponse = /** status 200 Successful response */ Message;
export type DeleteMessageApiArg = {
  messageId: string;
};
export type GetMessageApiResponse = /** status 200 Successful response */ Message;
export type GetMessageApiArg = {
  messageId: string;
};
export type EditMessageApiResponse = /** status 200 Successful response */ Message;
export type EditMessageApiArg = {
  messageId: string;
  messageEditRequest: MessageEditRequest;
};
export type GetEmailBodyApiResponse = /** status 200 Successful response */ EmailBody;
export type GetEmailBodyApiArg = {
  messageId: string;
};
export type AnswerCustomerApiResponse = /** status 200 Successful response */ Message;
export type AnswerCustomerApiArg = {
  messageId: string;
  emailAnswerRequest: EmailAnswerRequest;
};
export type RetryEmailAnswerApiResponse = /** status 200 Successful response */ Message;
export type RetryEmailAnswerApiArg = {
  messageId: string;
};
export type AcknowledgeEscalationApiResponse = /** status 200 Successful response */ Message;
export type AcknowledgeEscalationApiArg = {
  messageId: string;
};
export type ResolveEscalationApiResponse = /** status 200 Successful response */ Message;
export type ResolveEscalationApiArg = {
  messageId: string;
};
export type SetReactionApiResponse = /** status 200 Successful response */ Message;
export type SetReactionApiArg = {
  messageId: string;
  reactionRequest: ReactionRequest;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  messageId: string;
  threadReadRequest: ThreadReadRequest;
};
export type ListRepliesApiResponse = /** status 200 Successful response */ MessagePage;
export type ListRepliesApiArg = {
  messageId: string;
  limit?: number;
  cursor?: number | null;
  direction?: 'older' | 'newer';
};
export type GetNotificationSwitchesApiResponse =
  /** status 200 Successful response */ NotificationSwitches;
export type GetNotificationSwitchesApiArg = void;
export type SetNotificationSwitchApiResponse =
  /** status 200 Successful response */ NotificationSwitches;
export type SetNotificationSwitchApiArg = {
  notificationSwitchRequest: NotificationSwitchRequest;
};
export type ListWaitingApprovalsApiResponse =
  /** status 200 Successful response */ PostedActionPage;
export type ListWaitingApprovalsApiArg = void;
export type DecideOperatorActionApiResponse = /** status 200 Successful response */ OperatorAction;
export type DecideOperatorActionApiArg = {
  actionId: string;
  decisionRequest: DecisionRequest;
};
export type RetryOperatorActionApiResponse = /** status 200 Successful response */ OperatorAction;
export type RetryOperatorActionApiArg = {
  actionId: string;
};
export type ListOperatorsApiResponse = /** status 200 Successful response */ OperatorPage;
export type ListOperatorsApiArg = void;
export type SearchRecordsApiResponse = /** status 200 Successful response */ SearchPage;
export type SearchRecordsApiArg = {
  limit?: number;
  q: string;
  filters?: string;
  type?: SearchType;
  cursor?: string | null;
};
export type CountSearchResultsApiResponse = /** status 200 Successful response */ SearchCounts;
export type CountSearchResultsApiArg = {
  q: string;
  filters?: string;
};
export type ListSearchSuggestionsApiResponse =
  /** status 200 Successful response */ SearchSuggestions;
export type ListSearchSuggestionsApiArg = {
  q: string;
};
export type ListUsersApiResponse = /** status 200 Successful response */ UserPage;
export type ListUsersApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type EscalationState = 'open' | 'acknowledged' | 'resolved';
export type AlertKind = 'escalation' | 'customer_reply' | 'load_at_risk' | 'mention';
export type Alert = {
  body: string;
  conversationId: string | null;
  createdAt: string;
  /** The same as in the alert's push */
  deepLinkUrl: string;
  escalationState: EscalationState | null;
  id: string;
  kind: AlertKind;
  parentId: string | null;
  read: boolean;
  /** The load's id for `load_at_risk`, otherwise the message's */
  refId: string;
  title: string;
  userId: string;
};
export type AlertPage = {
  items: Alert[];
  nextCursor: string | null;
  /** Of every kind, whatever the filter */
  unreadCount: number;
};
export type ErrorCode =
  | 'internal_error'
  | 'invalid_character'
  | 'invalid_request'
  | 'not_found'
  | 'rate_limited'
  | 'request_too_large'
  | 'service_unavailable'
  | 'account_inactive'
  | 'invalid_credentials'
  | 'invalid_token'
  | 'platform_unavailable'
  | 'sso_account_not_found'
  | 'sso_cancelled'
  | 'sso_email_unverified'
  | 'sso_failed'
  | 'sso_not_configured'
  | 'channel_archived'
  | 'channel_manager_required'
  | 'channel_name_taken'
  | 'dm_size_invalid'
  | 'load_channel_exists'
  | 'office_role_required'
  | 'unknown_link'
  | 'unknown_member'
  | 'author_required'
  | 'body_empty'
  | 'body_too_long'
  | 'message_deleted'
  | 'nested_reply'
  | 'assignee_invalid'
  | 'email_not_editable'
  | 'escalation_recipient_required'
  | 'file_already_attached'
  | 'file_empty'
  | 'file_expired'
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'file_url_expired'
  | 'image_damaged'
  | 'image_too_large'
  | 'storage_full'
  | 'action_already_decided'
  | 'action_not_retryable'
  | 'requester_required'
  | 'search_after_invalid'
  | 'search_before_invalid'
  | 'search_customer_invalid'
  | 'search_from_invalid'
  | 'search_has_invalid'
  | 'search_in_invalid'
  | 'search_is_invalid'
  | 'search_kind_invalid'
  | 'search_load_invalid'
  | 'search_on_invalid'
  | 'search_query_too_long'
  | 'search_status_invalid'
  | 'voice_busy'
  | 'voice_unavailable';
export type ErrorDetail = {
  code: ErrorCode;
  message: string;
};
export type ErrorResponse = {
  error: ErrorDetail;
};
export type SourceReadRequest = {
  /** Later alerts stay unread */
  createdUntil: string;
  /** A conversation's, thread parent's or load's id */
  sourceId: string;
};
export type AlertReadRequest = {
  alertIds: string[];
  sources?: SourceReadRequest[];
};
export type Org = {
  id: string;
  name: string;
  timeZone: string;
};
export type Role = 'dispatcher' | 'driver' | 'billing' | 'customer_service' | 'admin';
export type User = {
  active: boolean;
  displayName: string;
  email: string;
  id: string;
  orgId: string;
  role: Role;
};
export type Session = {
  org: Org;
  token: string;
  user: User;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type SsoExchangeRequest = {
  code: string;
  codeVerifier: string;
};
export type ConversationKind = 'channel' | 'dm';
export type AuthorKind = 'user' | 'operator' | 'customer';
export type MessagePreview = {
  authorId: string;
  authorKind: AuthorKind;
  body: string;
  createdAt: string;
  fileName: string | null;
  id: string;
  sequence: number;
};
export type LinkType = 'none' | 'team' | 'customer' | 'lane' | 'load';
export type NotifyLevel = 'all' | 'mentions' | 'muted';
export type Visibility = 'public' | 'private';
export type Conversation = {
  archived: boolean;
  createdAt: string;
  createdBy: string | null;
  id: string;
  kind: ConversationKind;
  lastMessage: MessagePreview | null;
  lastReadSequence: number;
  linkId: string | null;
  linkType: LinkType;
  memberIds: string[];
  mentionCount: number;
  name: string | null;
  notifyLevel: NotifyLevel;
  orgId: string;
  revision: number;
  unreadCount: number;
  visibility: Visibility;
};
export type ConversationPage = {
  items: Conversation[];
  nextCursor: string | null;
};
export type ConversationCreateRequest = {
  kind: ConversationKind;
  linkId?: string | null;
  linkType?: LinkType;
  memberIds?: string[];
  name?: string | null;
  visibility?: Visibility;
};
export type ConversationVersion = {
  id: string;
  lastReadSequence: number;
  notifyLevel: NotifyLevel;
  revision: number;
};
export type ConversationVersionPage = {
  items: ConversationVersion[];
  nextCursor: string | null;
};
export type ChannelUpdateRequest = {
  archived?: boolean | null;
  name?: string | null;
};
export type EmailState = 'received' | 'sending' | 'sent' | 'failed' | 'unconfirmed';
export type CustomerEmail = {
  address: string;
  customerName: string;
  state: EmailState;
  subject: string;
  /** The message's body is only the start of the email */
  truncated: boolean;
};
export type Escalation = {
  acknowledgedAt: string | null;
  acknowledgedBy: string | null;
  assigneeId: string | null;
  resolvedAt: string | null;
  resolvedBy: string | null;
  sourceMessageId: string | null;
  sourceParentId: string | null;
  state: EscalationState;
};
export type FileKind = 'pod' | 'invoice' | 'rate_con' | 'bol' | 'other';
export type PreviewState = 'pending' | 'ready' | 'password_protected' | 'unavailable';
export type FileRecord = {
  clientId: string;
  createdAt: string;
  height: number | null;
  id: string;
  kind: FileKind;
  loadId: string | null;
  messageId: string | null;
  mime: string;
  name: string;
  orgId: string;
  pageCount: number | null;
  previewState: PreviewState;
  sizeBytes: number;
  storageKey: string;
  suggestedLoadId: string | null;
  uploadedBy: string;
  width: number | null;
};
export type ActionAttachment = {
  /** Null until the file exists */
  fileId: string | null;
  name: string;
};
export type StepState = 'done' | 'warning' | 'pending' | 'failed';
export type ActionStep = {
  detail: string | null;
  state: StepState;
  title: string;
};
export type ActionColumn = {
  isNumeric: boolean;
  title: string;
};
export type MessageLocation = {
  conversationId: string;
  messageId: string;
  parentId: string | null;
  sequence: number;
};
export type ActionRow = {
  cells: string[];
  /** A second line under the cells */
  detail: string | null;
  /** The load that the row opens */
  loadId: string | null;
  /** The message that the row opens */
  message: MessageLocation | null;
};
export type ActionTable = {
  columns: ActionColumn[];
  omittedRowCount: number;
  rows: ActionRow[];
};
export type ActionCard = {
  amountCents: number | null;
  attachments: ActionAttachment[];
  recipient: string | null;
  steps: ActionStep[];
  table: ActionTable | null;
  /** The exact text that the action sends */
  text: string | null;
  title: string;
};
export type Decision = 'approved' | 'rejected';
export type ActionResult = 'done' | 'failed' | 'needs_approval';
export type OperatorAction = {
  /** Whether `requestedBy` can try the action again */
  canRetry: boolean;
  card: ActionCard;
  createdAt: string;
  decidedAt: string | null;
  decision: Decision | null;
  failureReason: string | null;
  id: string;
  /** Approved or retried; `result` changes when it finishes */
  isRunning: boolean;
  loadId: string | null;
  messageId: string;
  operatorId: string;
  requestedBy: string;
  result: ActionResult;
  summary: string;
};
export type ReactionKind = 'thumbs_up' | 'check_mark' | 'eyes' | 'thanks' | 'heart' | 'laugh';
export type Reaction = {
  kind: ReactionKind;
  userId: string;
};
export type Suggestion = {
  label: string;
  /** The message to send, with any mention that it needs */
  text: string;
};
export type Message = {
  authorId: string;
  authorKind: AuthorKind;
  body: string;
  clientId: string;
  conversationId: string;
  createdAt: string;
  deleted: boolean;
  editedAt: string | null;
  email: CustomerEmail | null;
  escalation: Escalation | null;
  fileIds: string[];
  files: FileRecord[];
  id: string;
  lastReplyAt: string | null;
  loadId: string | null;
  mentionIds: string[];
  operatorActions: OperatorAction[];
  parentId: string | null;
  /** Operators still working on this message */
  pendingOperatorIds: string[];
  reactions: Reaction[];
  replyCount: number;
  revision: number;
  sequence: number;
  suggestions: Suggestion[];
};
export type MessageChanges = {
  hasMore: boolean;
  items: Message[];
  revision: number;
};
export type PostedFile = {
  clientId: string;
  conversationId: string;
  createdAt: string;
  height: number | null;
  id: string;
  isPrivate: boolean;
  kind: FileKind;
  loadId: string | null;
  messageId: string;
  mime: string;
  name: string;
  orgId: string;
  pageCount: number | null;
  parentId: string | null;
  previewState: PreviewState;
  sequence: number;
  sizeBytes: number;
  storageKey: string;
  suggestedLoadId: string | null;
  uploadedBy: string;
  width: number | null;
};
export type PostedFilePage = {
  items: PostedFile[];
  nextCursor: string | null;
};
export type MembersAddRequest = {
  memberIds: string[];
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
  /** The items reflect every change up to this one */
  revision: number;
};
export type NotifyPref = {
  conversationId: string;
  level: NotifyLevel;
  userId: string;
};
export type NotifyPrefRequest = {
  level: NotifyLevel;
};
export type ReadPosition = {
  conversationId: string;
  lastReadSequence: number;
  userId: string;
};
export type ReadPositionPage = {
  items: ReadPosition[];
  nextCursor: string | null;
};
export type Customer = {
  id: string;
  name: string;
};
export type CustomerPage = {
  items: Customer[];
  nextCursor: string | null;
};
export type FileUploadRequest = {
  clientId: string;
  file: Blob;
  /** Guessed from the name when absent */
  kind?: FileKind | null;
};
export type ThumbnailAccess = {
  expiresInSeconds: number;
  /** Signed URL in which the app replaces `{fileId}` */
  urlTemplate: string;
};
export type FileDetail = {
  /** The file is in a message that has no load */
  canChangeLoad: boolean;
  /** The file is private and not yet in its load's channel */
  canShare: boolean;
  clientId: string;
  conversationId: string | null;
  createdAt: string;
  expiresInSeconds: number;
  height: number | null;
  id: string;
  kind: FileKind;
  loadId: string | null;
  messageId: string | null;
  mime: string;
  name: string;
  orgId: string;
  pageCount: number | null;
  parentId: string | null;
  previewState: PreviewState;
  sizeBytes: number;
  storageKey: string;
  suggestedLoadId: string | null;
  uploadedBy: string;
  /** Signed URL of the original */
  url: string;
  viewMime: string;
  /** `url`, or for a HEIC its JPEG preview, which is null until it is ready */
  viewUrl: string | null;
  width: number | null;
};
export type Variant = 'original' | 'preview' | 'thumbnail';
export type FileKindRequest = {
  kind: FileKind;
};
export type FileLoadRequest = {
  /** null dismisses a suggestion or undoes a link */
  loadId: string | null;
};
export type Health = {
  status: string;
};
export type HomeEscalation = {
  authorId: string;
  conversationId: string;
  createdAt: string;
  escalation: Escalation;
  /** The load's reference, or else the channel's name */
  location: string | null;
  messageId: string;
  parentId: string | null;
  reason: string;
};
export type UnreadThread = {
  authorId: string;
  body: string;
  conversationId: string;
  conversationName: string | null;
  createdAt: string;
  messageId: string;
  parentId: string;
  sequence: number;
  /** At most 100 */
  unreadCount: number;
};
export type Home = {
  atRiskCount: number;
  /** Unresolved; open ones first */
  escalations: HomeEscalation[];
  needsMeCount: number;
  stuckCount: number;
  /** Latest reply first */
  unreadThreads: UnreadThread[];
};
export type Lane = {
  name: string;
};
export type LanePage = {
  items: Lane[];
  nextCursor: string | null;
};
export type LoadStatus = 'moving' | 'stuck' | 'delivered' | 'cancelled';
export type Load = {
  appointmentAt: string | null;
  arrivedAt: string | null;
  atRisk: boolean;
  container: string;
  customerId: string;
  customerName: string | null;
  departedAt: string | null;
  dispatcherId: string | null;
  driverId: string | null;
  emptyReturnDeadline: string | null;
  eta: string | null;
  id: string;
  inGateAt: string | null;
  lane: string;
  lastFreeDay: string | null;
  needsUserIds: string[];
  outGateAt: string | null;
  reference: string;
  status: LoadStatus;
  statusChangedAt: string;
  stuckReason: string | null;
  updatedAt: string;
};
export type LoadPage = {
  items: Load[];
  nextCursor: string | null;
  /** The org's last successful sync with the platform */
  syncedAt: string | null;
};
export type PostedAction = {
  /** Whether `requestedBy` can try the action again */
  canRetry: boolean;
  card: ActionCard;
  conversationId: string;
  createdAt: string;
  decidedAt: string | null;
  decision: Decision | null;
  failureReason: string | null;
  id: string;
  /** Approved or retried; `result` changes when it finishes */
  isRunning: boolean;
  loadId: string | null;
  loadReference: string | null;
  messageId: string;
  operatorId: string;
  parentId: string | null;
  requestedBy: string;
  result: ActionResult;
  sequence: number;
  summary: string;
};
export type LoadDetail = {
  appointmentAt: string | null;
  arrivedAt: string | null;
  atRisk: boolean;
  channelId: string | null;
  container: string;
  customerId: string;
  customerName: string | null;
  departedAt: string | null;
  dispatcherId: string | null;
  driverId: string | null;
  emptyReturnDeadline: string | null;
  eta: string | null;
  files: PostedFile[];
  id: string;
  inGateAt: string | null;
  lane: string;
  lastFreeDay: string | null;
  needsUserIds: string[];
  operatorActions: PostedAction[];
  outGateAt: string | null;
  reference: string;
  status: LoadStatus;
  statusChangedAt: string;
  stuckReason: string | null;
  updatedAt: string;
};
export type MessageEditRequest = {
  body: string;
  mentionIds?: string[];
};
export type EmailBody = {
  body: string;
};
export type EmailAnswerRequest = {
  body: string;
  clientId: string;
};
export type ReactionRequest = {
  kind: ReactionKind;
  selected: boolean;
};
export type ThreadReadRequest = {
  sequence: number;
};
export type PushKind = 'escalation' | 'customer_reply' | 'load_at_risk' | 'mention' | 'message';
export type NotificationSwitches = {
  silencedKinds: PushKind[];
};
export type NotificationSwitchRequest = {
  enabled: boolean;
  kind: 'message' | 'mention' | 'customer_reply' | 'load_at_risk';
};
export type PostedActionPage = {
  items: PostedAction[];
  nextCursor: string | null;
};
export type DecisionRequest = {
  decision: Decision;
};
export type OperatorDomain = 'command' | 'billing' | 'payables' | 'collections';
export type Operator = {
  /** Whether it accepts requests from the current user's role */
  available: boolean;
  domain: OperatorDomain;
  enabled: boolean;
  exampleRequests: string[];
  id: string;
  introduction: string;
  /** Examples for a conversation that has a load */
  loadRequests: string[];
  name: string;
  orgId: string;
};
export type OperatorPage = {
  items: Operator[];
  nextCursor: string | null;
};
export type Highlight = {
  end: number;
  start: number;
};
export type HighlightedText = {
  /** Sorted, and never overlapping */
  highlights: Highlight[];
  text: string;
};
export type SearchSource = {
  authorId: string;
  authorKind: AuthorKind;
  authorName: string;
  conversationId: string;
  conversationKind: ConversationKind;
  /** For a DM, the other participants' names */
  conversationName: string;
  conversationVisibility: Visibility;
  messageId: string;
  parentId: string | null;
  replyCount: number;
  sequence: number;
};
export type SearchType = 'messages' | 'files' | 'loads' | 'actions';
export type SearchResult = {
  action: OperatorAction | null;
  file: FileRecord | null;
  /** The id of the message, file, load or operator action */
  id: string;
  load: Load | null;
  loadId: string | null;
  loadReference: string | null;
  occurredAt: string;
  /** The file's page with the snippet */
  pageNumber: number | null;
  /** Part of a message or of a file's text, or a load's details */
  snippet: HighlightedText | null;
  /** Null for a load */
  source: SearchSource | null;
  /** A message's author, a file's name, a load's reference or an action's summary */
  title: HighlightedText;
  type: SearchType;
};
export type SearchPage = {
  /** `q` corrected or shortened, if the items match only that way */
  correctedQuery: string | null;
  items: SearchResult[];
  nextCursor: string | null;
};
export type SearchCounts = {
  actions: number;
  files: number;
  loads: number;
  maxCount: number;
  messages: number;
};
export type SearchChannel = {
  archived: boolean;
  id: string;
  linkType: LinkType;
  name: string;
  visibility: Visibility;
};
export type SearchPerson = {
  active: boolean;
  id: string;
  kind: AuthorKind;
  name: string;
  /** Null for an operator */
  role: Role | null;
};
export type SearchSuggestions = {
  channels: SearchChannel[];
  people: SearchPerson[];
};
export type UserPage = {
  items: User[];
  nextCursor: string | null;
};
export const {
  useListAlertsQuery,
  useMarkAlertsReadMutation,
  useMarkAllAlertsReadMutation,
  useCreateSessionMutation,
  useRevokeSessionMutation,
  useRenewSessionMutation,
  useCompleteSsoQuery,
  useExchangeSsoCodeMutation,
  useStartSsoQuery,
  useListConversationsQuery,
  useCreateConversationMutation,
  useListConversationVersionsQuery,
  useGetConversationQuery,
  useUpdateChannelMutation,
  useListMessageChangesQuery,
  useListConversationFilesQuery,
  useAddMembersMutation,
  useRemoveMemberMutation,
  useListMessagesQuery,
  useSetNotifyPrefMutation,
  useListReadPositionsQuery,
  useListCustomersQuery,
  useUploadFileMutation,
  useGetThumbnailAccessQuery,
  useGetFileQuery,
  useDownloadFileQuery,
  useSetFileKindMutation,
  useSetFileLoadMutation,
  useShareFileToLoadChannelMutation,
  useGetHealthQuery,
  useGetHomeQuery,
  useListLanesQuery,
  useListLoadsQuery,
  useGetLoadQuery,
  useOpenLoadChannelMutation,
  useDeleteMessageMutation,
  useGetMessageQuery,
  useEditMessageMutation,
  useGetEmailBodyQuery,
  useAnswerCustomerMutation,
  useRetryEmailAnswerMutation,
  useAcknowledgeEscalationMutation,
  useResolveEscalationMutation,
  useSetReactionMutation,
  useMarkThreadReadMutation,
  useListRepliesQuery,
  useGetNotificationSwitchesQuery,
  useSetNotificationSwitchMutation,
  useListWaitingApprovalsQuery,
  useDecideOperatorActionMutation,
  useRetryOperatorActionMutation,
  useListOperatorsQuery,
  useSearchRecordsQuery,
  useCountSearchResultsQuery,
  useListSearchSuggestionsQuery,
  useListUsersQuery,
} = injectedRtkApi;
