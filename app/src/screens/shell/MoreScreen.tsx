import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/useNav';
import { leaveDetached } from '../../store/account/opening';
import { getClient, useStanding } from '../../store/client';
import { useCompany, useProfile } from '../../store/team/company';
import { signOut } from '../../store/account/signOut';
import { menu, type MenuItem } from './menu';

export default function MoreScreen(): ReactElement {
  const nav = useNav();
  const { role, plan } = useStanding();
  const company = useCompany().data;
  const profile = useProfile().data;
  const { detached } = getClient();
  const offered = ({ masterOnly, teamOnly, needsSession }: MenuItem): boolean =>
    (!masterOnly || role === 'master') && (!teamOnly || plan !== 'solo') && !(needsSession && detached);

  return (
    <Screen title="More">
      <MenuGroup>
        <MenuRow
          icon="person"
          label={profile?.displayName ?? 'Your profile'}
          detail={company?.name}
          badge={{ label: role, tone: 'neutral' }}
          onPress={() => nav.go('Profile')}
        />
      </MenuGroup>
      {menu
        .filter(({ items }) => items.some(offered))
        .map(({ title, items }) => (
          <Section key={title} title={title}>
            <MenuGroup>
              {items.filter(offered).map(({ route, icon, label }) => (
                <MenuRow
                  key={route}
                  icon={icon}
                  label={label}
                  danger={route === 'DeleteAccount'}
                  onPress={() => nav.go(route)}
                />
              ))}
            </MenuGroup>
          </Section>
        ))}
      <Button
        variant="outline"
        icon="logout"
        label={detached ? 'Back to Sign-in' : 'Sign out'}
        onPress={detached ? leaveDetached : signOut}
      />
    </Screen>
  );
}
