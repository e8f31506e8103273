import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useRef} from 'react';
import type {TextInput} from 'react-native';

import {OfflineBanner, useCurrentUser} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {Button} from '@shared/components/Button';
import {FieldError} from '@shared/components/FieldError';
import {FormScreen} from '@shared/components/FormScreen';
import {RowGroup} from '@shared/components/RowGroup';
import {StackHeader} from '@shared/components/StackHeader';
import {TextField} from '@shared/components/TextField';

import {ChannelLinkField} from '../components/ChannelLinkField';
import {MemberRow} from '../components/MemberRow';
import {MembersHeading} from '../components/MembersHeading';
import {VisibilityField} from '../components/VisibilityField';
import {useNewChannelForm} from '../hooks/useNewChannelForm';

export function NewChannelScreen({navigation}: RootScreenProps<'NewChannel'>) {
  const {values, errors, isSubmitting, updateValues, setLink, submitForm} = useNewChannelForm();
  const allMemberIds = [useCurrentUser().id, ...values.memberIds];
  const nameInputRef = useRef<TextInput>(null);

  // Focusing scrolls the field back into view from the end of a long member list.
  useEffect(() => {
    if (errors.name) {
      nameInputRef.current?.focus();
    }
  }, [errors]);

  return (
    <FormScreen
      header={
        <>
          <StackHeader title="New channel" onBack={navigation.goBack} />
          <OfflineBanner message="Reconnect to create a channel." />
        </>
      }
      footer={
        <>
          {errors.form ? <FieldError message={errors.form} /> : null}
          <Button label="Create channel" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }>
      <TextField
        ref={nameInputRef}
        label="Name"
        placeholder="For example, night-dispatch"
        icon={values.visibility === 'private' ? Lock : Hash}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={values.name}
        error={errors.name}
        onChangeText={name => updateValues({name})}
      />
      <VisibilityField
        visibility={values.visibility}
        onChange={visibility => updateValues({visibility})}
      />
      <ChannelLinkField link={values.link} error={errors.link} onChange={setLink} />
      <MembersHeading
        memberIds={allMemberIds}
        onAdd={addedIds => updateValues({memberIds: [...values.memberIds, ...addedIds]})}
      />
      {errors.members ? <FieldError message={errors.members} /> : null}
      <RowGroup>
        {allMemberIds.map(memberId => (
          <MemberRow
            key={memberId}
            memberId={memberId}
            onRemove={() =>
              updateValues({memberIds: values.memberIds.filter(id => id !== memberId)})
            }
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
