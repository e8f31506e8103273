import type {ServerEvents} from '@core/realtime/events';

export type VoiceSession = ServerEvents['voice:state'];
export type TranscriptEntry = VoiceSession['transcript'][number];

/** The server's reasons, and those that arise on the phone. */
export type CloseReason =
  | NonNullable<VoiceSession['endReason']>
  | 'backgrounded'
  | 'microphone_unavailable'
  | 'offline'
  | 'refused';
