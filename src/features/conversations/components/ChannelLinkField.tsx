import X from 'lucide-react-native/icons/x';
import {useState} from 'react';

import {Chip} from '@shared/components/Chip';
import {ChipRow} from '@shared/components/ChipRow';
import {FieldError} from '@shared/components/FieldError';
import {IconButton} from '@shared/components/IconButton';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {SelectionSheet} from '@shared/components/SelectionSheet';

import {useLinkOptions, type LinkTargetType} from '../hooks/useLinkOptions';
import type {ChannelLink} from '../hooks/useNewChannelForm';
import {LINK_ICONS} from './ConversationIcon';

const LINK_TYPES: {type: LinkTargetType; label: string}[] = [
  {type: 'team', label: 'Team'},
  {type: 'customer', label: 'Customer'},
  {type: 'lane', label: 'Lane'},
  {type: 'load', label: 'Load'},
];

interface ChannelLinkFieldProps {
  link: ChannelLink | null;
  error?: string;
  onChange: (link: ChannelLink | null) => void;
}

export function ChannelLinkField({link, error, onChange}: ChannelLinkFieldProps) {
  const [pickerType, setPickerType] = useState<LinkTargetType | null>(null);

  return (
    <>
      <SectionLabel title="Link to (optional)" />
      <ChipRow label="Link to" isFullBleed>
        {LINK_TYPES.map(({type, label}) => (
          <Chip
            key={type}
            label={label}
            isSelected={type === link?.type}
            onPress={() => setPickerType(type)}
          />
        ))}
      </ChipRow>
      {link && (
        <RowGroup>
          <ListRow
            title={link.title}
            subtitle={link.subtitle}
            titleVariant="body"
            leading={<IconTile icon={LINK_ICONS[link.type]} />}
            action={
              <IconButton
                icon={X}
                label="Remove link"
                variant="subtle"
                onPress={() => onChange(null)}
              />
            }
            onPress={() => setPickerType(link.type)}
          />
        </RowGroup>
      )}
      {error ? <FieldError message={error} /> : null}
      {pickerType && (
        <LinkPicker
          type={pickerType}
          link={link}
          onChange={onChange}
          onClose={() => setPickerType(null)}
        />
      )}
    </>
  );
}

interface LinkPickerProps extends Pick<ChannelLinkFieldProps, 'link' | 'onChange'> {
  type: LinkTargetType;
  onClose: () => void;
}

function LinkPicker({type, link, onChange, onClose}: LinkPickerProps) {
  const source = useLinkOptions(type);
  const leading = <IconTile icon={LINK_ICONS[type]} />;

  function handleSelect(optionId: string) {
    const option = source.options.find(({id}) => id === optionId);
    if (option) {
      onChange({...option, type});
    }
  }

  return (
    <SelectionSheet
      {...source}
      options={source.options.map(option => ({...option, leading}))}
      title={`Choose a ${type}`}
      searchLabel={type === 'team' ? 'Search or type a team' : `Search ${type}s`}
      selectedId={link?.type === type ? link.id : null}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
