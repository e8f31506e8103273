import type {ReactNode} from 'react';
import {ScrollView} from 'react-native-actions-sheet';

import type {CloseSheet, MenuContent, MenuOption} from '../types/overlays';
import {BottomSheet} from './BottomSheet';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import type {ListRowContentProps} from './ListRowContent';
import {RadioRow} from './RadioRow';

interface OptionMenuProps extends MenuContent {
  /** Renders content above the options. */
  renderHeader?: (closeSheet: CloseSheet) => ReactNode;
  onClose: () => void;
}

/** Opens when mounted. `useOptionMenu` opens one that needs no `renderHeader`. */
export function OptionMenu({title, options, renderHeader, onClose, onDismiss}: OptionMenuProps) {
  return (
    <BottomSheet title={title} onClose={onClose} onDismiss={onDismiss}>
      {closeSheet => (
        <ScrollView keyboardShouldPersistTaps="handled">
          {renderHeader?.(closeSheet)}
          {options.map(option => (
            <MenuOptionRow
              key={option.label}
              {...option}
              onPress={() => closeSheet(option.onPress)}
            />
          ))}
        </ScrollView>
      )}
    </BottomSheet>
  );
}

function MenuOptionRow({label, description, icon, isSelected, isDestructive, onPress}: MenuOption) {
  const tone = isDestructive ? 'danger' : undefined;
  const contentProps: ListRowContentProps = {
    title: label,
    subtitle: description,
    titleTone: tone,
    maxLines: 2,
    leading: icon && <IconTile icon={icon} tone={tone} size={36} />,
  };

  return isSelected === undefined ? (
    <ListRow {...contentProps} onPress={onPress} />
  ) : (
    <RadioRow {...contentProps} isSelected={isSelected} onPress={onPress} />
  );
}
