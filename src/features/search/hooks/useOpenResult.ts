import {useNavigation} from '@react-navigation/native';

import type {SearchResult} from '@core/api/generated';

export function useOpenResult(): (result: SearchResult) => void {
  const navigation = useNavigation();

  return ({id, type, source, pageNumber}) => {
    if (type === 'files') {
      navigation.navigate('FileViewer', {fileId: id, pageNumber: pageNumber ?? undefined});
    } else if (type === 'loads') {
      navigation.navigate('LoadDetail', {loadId: id});
    } else if (source?.parentId) {
      const {conversationId, parentId, messageId} = source;
      navigation.navigate('Thread', {conversationId, parentId, messageId});
    } else if (source) {
      const {conversationId, messageId} = source;
      navigation.navigate('Conversation', {conversationId, messageId});
    }
  };
}
