import {useNavigation} from '@react-navigation/native';

import type {SearchResult} from '@core/api/generated';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';

export function useOpenResult(): (result: SearchResult) => void {
  const navigation = useNavigation();
  const openMessage = useOpenMessage();

  return ({id, type, source, pageNumber}) => {
    if (type === 'files') {
      navigation.navigate('FileViewer', {fileId: id, pageNumber: pageNumber ?? undefined});
    } else if (type === 'loads') {
      navigation.navigate('LoadDetail', {loadId: id});
    } else if (source) {
      openMessage(source);
    }
  };
}
