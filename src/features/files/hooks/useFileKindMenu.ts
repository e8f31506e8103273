import type {FileKind} from '@core/api/generated';
import {useOptionMenu} from '@shared/hooks/useOptionMenu';

const KIND_OPTIONS: {kind: FileKind; label: string}[] = [
  {kind: 'pod', label: 'Proof of delivery (POD)'},
  {kind: 'bol', label: 'Bill of lading (BOL)'},
  {kind: 'rate_con', label: 'Rate confirmation'},
  {kind: 'invoice', label: 'Invoice'},
  {kind: 'other', label: 'Other'},
];

export function useFileKindMenu() {
  const showMenu = useOptionMenu();

  return function showKindMenu(onSelect: (kind: FileKind) => void, selectedKind?: FileKind): void {
    showMenu({
      title: 'What kind of file is this?',
      options: KIND_OPTIONS.map(({kind, label}) => ({
        label,
        isSelected: kind === selectedKind,
        onPress: () => onSelect(kind),
      })),
    });
  };
}
