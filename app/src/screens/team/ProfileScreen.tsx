import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { LoadedScreen } from '../../components/LoadedScreen';
import { saveProfile, useProfile } from '../../store/team/company';
import { ProfileFields } from './ProfileFields';

const TITLE = 'Your profile';

export default function ProfileScreen(): ReactElement {
  return (
    <LoadedScreen title={TITLE} live={useProfile()} what="profile">
      {(profile) => (
        <FormScreen title={TITLE} values={profile} onSave={saveProfile}>
          <ProfileFields />
        </FormScreen>
      )}
    </LoadedScreen>
  );
}
