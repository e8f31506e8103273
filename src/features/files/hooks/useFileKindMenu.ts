import type {FileKind} from '@core/api/generated';
import {useOptionMenu} from '@shared/hooks/useOptionMenu';

const KIND_OPTIONS: {kind: FileKind; label: string}[] = [
  {kind: 'pod', label: 'Proof of delivery (POD)'},
  {kind: 'bol', label: 'Bill of lading (BOL)'},
  {kind: 'rate_con', label: 'Rate confirmation'},
  {kind: 'invoice', label: 'Invoice'},
  {kind: 'other', label: 'Other'},
];

interface KindMenuOptions {
  selectedKind?: FileKind;
  onSelect: (kind: FileKind) => void;
  onDismiss?: () => void;
}

export function useFileKindMenu() {
  const showMenu = useOptionMenu();

  return function showKindMenu({selectedKind, onSelect, onDismiss}: KindMenuOptions): void {
    showMenu({
      title: 'What kind of file is this?',
      onDismiss,
      options: KIND_OPTIONS.map(({kind, label}) => ({
        label,
        isSelected: kind === selectedKind,
        onPress: () => onSelect(kind),
      })),
    });
  };
}
