import Paperclip from 'lucide-react-native/icons/paperclip';
import moment from 'moment';

import {OfflineBanner} from '@features/auth';
import {selectConversationTitle, useConversation} from '@features/conversations';
import {PostedFileRow} from '@features/loads';
import type {RootScreenProps} from '@navigation/types';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ListFallback} from '@shared/components/ListFallback';
import {Screen} from '@shared/components/Screen';
import {SectionedCardList} from '@shared/components/SectionedCardList';
import {StackHeader} from '@shared/components/StackHeader';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {useConversationFiles} from '../hooks/useConversationFiles';

export function ConversationFilesScreen({navigation, route}: RootScreenProps<'ConversationFiles'>) {
  const {conversationId} = route.params;
  const list = useConversationFiles(conversationId);
  const now = useCurrentTime();
  const {conversation} = useConversation(conversationId);
  const subtitle = useAppSelector(
    state => conversation && selectConversationTitle(state, conversation),
  );

  return (
    <Screen header={<StackHeader title="Files" subtitle={subtitle} onBack={navigation.goBack} />}>
      <OfflineBanner message="Reconnect to see the latest files." />
      <SectionedCardList
        items={list.files}
        getSectionTitle={file => moment(file.createdAt).format('MMMM YYYY')}
        renderRow={file => <PostedFileRow file={file} now={now} />}
        ListEmptyComponent={
          <ListFallback
            isLoading={list.isLoading}
            errorMessage={list.errorMessage}
            onRetry={list.refetch}>
            <EmptyListNotice
              icon={Paperclip}
              title="No files yet"
              message="Tap + next to the message box to send a photo or a PDF."
            />
          </ListFallback>
        }
        nextPage={list.nextPage}
        onRefresh={list.refetch}
      />
    </Screen>
  );
}
