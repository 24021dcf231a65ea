import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Card, Row, Section } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours } from '../../constants/theme';

interface Props {
  title: string;
  icon: IconName;
  points: readonly string[];
  children?: ReactNode;
}

/** A titled list of short statements. */
export function Points({ title, icon, points, children }: Props): ReactElement {
  return (
    <Section title={title}>
      <Card gap="sm">
        {points.map((point) => (
          <Row key={point} style={styles.point}>
            <Icon name={icon} size={20} colour={colours.muted} />
            <Text style={styles.text}>{point}</Text>
          </Row>
        ))}
        {children}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' }, text: { flex: 1 } });
