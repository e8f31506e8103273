import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {AlertKind} from '@core/api/generated';

export type LoadFilter = 'needsAttention' | 'stuck' | 'moving' | 'all' | 'atRisk' | 'needsMe';

/** A load identifies its load channel, which may not exist until the first message is sent. */
export type ConversationTarget = {conversationId: string} | {loadId: string};

export type TabParamList = {
  Home: undefined;
  Conversations: undefined;
  Loads: {filter?: LoadFilter} | undefined;
  Search: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  InactiveAccount: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Conversation: ConversationTarget & {messageId?: string; initialText?: string};
  Thread: {conversationId: string; parentId: string; messageId?: string};
  NewChannel: undefined;
  NewDirectMessage: undefined;
  BrowseChannels: undefined;
  Members: {conversationId: string};
  ConversationFiles: {conversationId: string};
  ConversationSearch: {conversationId: string};
  NotificationSettings: {conversationId: string};
  LoadDetail: {loadId: string};
  FileViewer: {fileId: string; pageNumber?: number};
  Alerts: {kind?: AlertKind} | undefined;
  CustomerEmail: {conversationId: string; messageId: string};
  EmailAnswer: {conversationId: string; messageId: string};
  Escalate: {loadId: string} | {conversationId: string; messageId: string};
  Voice: {conversationId: string};
  Settings: undefined;
  Profile: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
