import {useNavigation} from '@react-navigation/native';
import Container from 'lucide-react-native/icons/container';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Tag from 'lucide-react-native/icons/tag';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState} from 'react';

import {useFileKindMenu, type OpenedFile} from '@features/files';
import {IconButton} from '@shared/components/IconButton';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';
import {useOptionMenu} from '@shared/hooks/useOptionMenu';
import type {MenuOption} from '@shared/types/overlays';

import {useFileCommands} from '../hooks/useFileCommands';
import {LoadPickerSheet} from './LoadPickerSheet';

interface FileActionsButtonProps {
  file: OpenedFile;
}

function useNavigationOptions({conversationId, parentId, messageId, loadId}: OpenedFile) {
  const navigation = useNavigation();
  const openMessage = useOpenMessage();
  const options: MenuOption[] = [];

  if (conversationId && messageId) {
    options.push({
      label: 'Go to message',
      icon: MessageSquare,
      onPress: () => openMessage({conversationId, parentId, messageId}),
    });
  }
  if (loadId) {
    options.push({
      label: 'Go to load',
      icon: Container,
      onPress: () => navigation.navigate('LoadDetail', {loadId}),
    });
  }
  return options;
}

export function FileActionsButton({file}: FileActionsButtonProps) {
  const showMenu = useOptionMenu();
  const showKindMenu = useFileKindMenu();
  const navigationOptions = useNavigationOptions(file);
  const {changeKind, linkLoad, unlinkLoad} = useFileCommands(file.id);
  const [isPickingLoad, setIsPickingLoad] = useState(false);
  const linkLabel = file.loadId ? 'Link to another load' : 'Link to a load';

  function openMenu() {
    const options: MenuOption[] = [
      ...navigationOptions,
      {
        label: 'Change kind',
        icon: Tag,
        onPress: () => showKindMenu({selectedKind: file.kind, onSelect: changeKind}),
      },
    ];
    if (file.canChangeLoad) {
      options.push({label: linkLabel, icon: Link, onPress: () => setIsPickingLoad(true)});
    }
    if (file.canChangeLoad && file.loadId) {
      options.push({label: 'Remove from load', icon: Unlink, onPress: unlinkLoad});
    }
    showMenu({title: file.name, options});
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="File actions" onPress={openMenu} />
      {isPickingLoad && (
        <LoadPickerSheet
          title={linkLabel}
          selectedId={file.loadId}
          onSelect={linkLoad}
          onClose={() => setIsPickingLoad(false)}
        />
      )}
    </>
  );
}
