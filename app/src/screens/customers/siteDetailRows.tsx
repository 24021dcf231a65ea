import type { Site } from '@hvac/core/customers/records';
import { SITE_LABELS, siteDetailsOf } from '@hvac/core/customers/siteDetails';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Facts } from '../../components/Facts';
import { MenuRow } from '../../components/Menu';
import { space } from '../../constants/theme';
import { callCustomer } from '../../store/reminders/due';

/** Rows for a `MenuGroup`: whichever of its contact, order number and access notes the site has. */
export function siteDetailRows(site: Partial<Site>): ReactNode[] {
  const { contactPhone, ...rest } = siteDetailsOf(site);
  const facts = Object.entries(rest).map(([field, value]) => [SITE_LABELS[field as keyof typeof rest], value] as const);
  return [
    facts.some(([, value]) => value) && (
      <View key="facts" style={styles.facts}>
        <Facts facts={facts} />
      </View>
    ),
    contactPhone ? (
      <MenuRow
        key="call"
        icon="call"
        label="Call the site"
        detail={contactPhone}
        onPress={() => callCustomer(contactPhone)}
      />
    ) : null,
  ];
}

const styles = StyleSheet.create({ facts: { paddingHorizontal: space.md, paddingVertical: space.sm } });
