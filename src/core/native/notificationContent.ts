import {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import {randomUUID} from 'expo-crypto';
import {Platform} from 'react-native';

import {LIGHT_THEME} from '@shared/constants/theme';

import {getThreadParentId} from '../device/getThreadParentId';
import type {PushMessage} from '../device/PushService';

/** Below `HIGH`, Android shows a status bar icon and no banner. */
const CHANNEL_DEFAULTS = {importance: AndroidImportance.HIGH, sound: 'default'};

export function getAndroidChannel(kind: PushMessage['kind']): AndroidChannel {
  switch (kind) {
    case 'escalation':
      return {...CHANNEL_DEFAULTS, id: 'escalations', name: 'Escalations'};
    case 'message':
      return {...CHANNEL_DEFAULTS, id: 'messages', name: 'Messages'};
    default:
      return {...CHANNEL_DEFAULTS, id: 'alerts', name: 'Mentions and alerts'};
  }
}

/** On Android, notifee parses the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

export function buildIdPrefix(conversationId: string): string {
  return `${conversationId}:`;
}

export function buildListIdPrefix(conversationId: string, parentId: string | null): string {
  return `${buildIdPrefix(conversationId)}${parentId ?? ''}:`;
}

export function buildNotification(message: PushMessage): Notification {
  const {kind, deepLinkUrl} = message;
  const conversationId = message.conversationId ?? '';
  const body = escapeText(message.body);
  const displayId = randomUUID();

  return {
    // Android drops an app's notifications past about 50, escalations included, so an ordinary
    // message replaces the previous one of its conversation or thread. An alert's id ends with
    // its link, which `clearLinks` matches.
    id:
      buildListIdPrefix(conversationId, getThreadParentId(deepLinkUrl)) +
      (kind === 'message' ? 'message' : `${displayId}:${deepLinkUrl}`),
    title: escapeText(message.title),
    body,
    data: {displayId, deepLinkUrl},
    android: {
      channelId: getAndroidChannel(kind).id,
      smallIcon: 'ic_notification',
      color: LIGHT_THEME.colors.primary,
      showTimestamp: true,
      // A press opens the app only with this action.
      pressAction: {id: 'default'},
      ...(body ? {style: {type: AndroidStyle.BIGTEXT, text: body}} : {}),
    },
    ios: {
      sound: 'default',
      threadId: conversationId,
      interruptionLevel: kind === 'escalation' ? 'timeSensitive' : 'active',
    },
  };
}
