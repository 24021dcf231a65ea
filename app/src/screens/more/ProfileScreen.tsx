import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { Loaded } from '../../components/States';
import { saveProfile, useProfile } from '../../store/company';
import { ProfileFields } from './ProfileFields';

export default function ProfileScreen(): ReactElement {
  return (
    <Loaded live={useProfile()} what="profile">
      {(profile) => (
        <FormScreen title="Your profile" values={profile} onSave={saveProfile}>
          <ProfileFields />
        </FormScreen>
      )}
    </Loaded>
  );
}
