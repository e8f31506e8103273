import {FormScreen} from '@shared/components/FormScreen';

import {SignInHeading} from '../components/SignInHeading';

export function SignInScreen() {
  return (
    <FormScreen background="card">
      <SignInHeading />
    </FormScreen>
  );
}
