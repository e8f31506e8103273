import type {ApiErrorCode} from './ApiError';

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  timeout: 'Outgate is taking too long to answer. Try again.',
  unreachable: 'Can’t reach Outgate. Check your connection and try again.',

  internal_error: 'Something went wrong on our side. Try again.',
  invalid_character: 'The text has a hidden character that can’t be sent. Retype any pasted part.',
  invalid_request: 'That didn’t go through. Check what you entered and try again.',
  not_found: 'This is no longer available, or you don’t have access to it.',
  rate_limited: 'Too many tries in a row. Wait a minute and try again.',
  request_too_large: 'That’s too large to send.',
  service_unavailable: 'Outgate is unavailable right now. Try again in a moment.',

  account_inactive: 'Your carrier account is not active',
  invalid_credentials: 'That email and password don’t match. Try again.',
  invalid_token: 'You were signed out. Sign in again to continue.',
  platform_unavailable: 'Your carrier’s platform isn’t answering. Try again in a moment.',
  sso_account_not_found: 'No carrier account uses that email. Try your work account.',
  sso_cancelled: 'Single sign-on was cancelled.',
  sso_email_unverified: 'Your sign-in provider hasn’t verified your email. Use your password.',
  sso_failed: 'Single sign-on didn’t finish. Try again.',
  sso_not_configured: 'Your carrier hasn’t set up single sign-on. Use your email and password.',

  channel_archived: 'This channel is archived, so nobody can post in it.',
  channel_manager_required: 'Only the channel’s creator or an admin can do that.',
  channel_name_taken: 'A public channel already has that name.',
  dm_size_invalid: 'A direct message can include 1 to 8 others. For more, create a channel.',
  load_channel_exists: 'That load already has a public channel.',
  office_role_required: 'Only office staff can do that.',
  unknown_link: 'That load or customer is no longer on your carrier’s platform.',
  unknown_member: 'Someone you picked no longer has an active account.',

  author_required: 'You can only change your own messages.',
  body_empty: 'Type a message first.',
  body_too_long: 'A message can have up to 4,000 characters.',
  message_deleted: 'That message was deleted.',
  nested_reply: 'A reply can’t have its own thread. Reply to the first message instead.',

  action_already_decided: 'This was already approved, rejected or withdrawn.',
  action_not_retryable: 'This can’t be tried again. Send the operator a new request.',
  requester_required: 'Only the person who asked can do this.',

  assignee_invalid: 'That person can’t see this conversation. Escalate to someone else.',
  email_not_editable: 'This was emailed to the customer, so it can’t be changed.',
  escalation_recipient_required:
    'No one else can see this conversation. Escalate on the load or in a public channel.',

  file_already_attached: 'That file was already sent. Attach it again to send another copy.',
  file_empty: 'That file is empty. Choose another one.',
  file_expired: 'The file needs to be uploaded again. Tap Retry.',
  file_missing: 'The file is no longer on this phone. Attach it again.',
  file_too_large: 'That file is too large. The limit is 25 MB.',
  file_type_unsupported: 'That file isn’t a PDF, JPEG, PNG or HEIC. Choose another one.',
  file_url_expired: 'The link to this file has expired. Open the file again.',
  image_damaged: 'That photo is damaged or incomplete. Take it again or choose another one.',
  image_too_large: 'That photo is too large. The limit is 100 megapixels.',
  storage_full: 'Outgate is out of space for files. Tell your admin, then try again.',
  upload_cancelled: 'You cancelled the upload.',
  outbox_full: 'Too many messages are waiting to send. Try again once they go through.',

  search_after_invalid: 'The after: filter needs a date, such as yesterday or 3/14.',
  search_before_invalid: 'The before: filter needs a date, such as yesterday or 3/14.',
  search_customer_invalid: 'No customer matches the customer: filter.',
  search_from_invalid: 'Nobody matches the from: filter. Try a first name, or from:me.',
  search_has_invalid: 'The has: filter works only as has:file.',
  search_in_invalid: 'No conversation matches the in: filter.',
  search_is_invalid: 'The is: filter works only as is:thread.',
  search_kind_invalid: 'The kind: filter takes POD, BOL, ratecon, invoice or other.',
  search_load_invalid: 'No load matches the load: filter. Try a reference or container number.',
  search_on_invalid: 'The on: filter needs a date, such as yesterday or 3/14.',
  search_query_too_long: 'A search can have up to 200 characters.',
  search_status_invalid:
    'The status: filter takes moving, stuck, at-risk, delivered, cancelled, done, failed or pending.',

  voice_busy: 'Voice is busy right now. Try again in a minute, or type your request.',
  voice_unavailable: 'Voice needs the command assistant, which isn’t available here.',
};

/** Returns the code of an `ApiError`, and `internal_error` for any other value. */
export function getErrorCode(error: unknown): ApiErrorCode {
  const code = (error as {code?: string} | null | undefined)?.code ?? '';
  return Object.hasOwn(ERROR_MESSAGES, code) ? (code as ApiErrorCode) : 'internal_error';
}

/** Returns the sentence that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
