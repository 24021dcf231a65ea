import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, radius, space } from '../../constants/theme';
import { useNav } from '../../navigation/useNav';
import { usePreview } from '../../store/documents/documents';
import { DocumentActions } from './DocumentActions';
import { PagePicture } from './PagePicture';

/** The head of the PDF, which opens the zoomable preview, above what can be done with the file. */
export function CertificatePages({ id }: { id: Id }): ReactElement {
  const nav = useNav();
  const { data, error, reload } = usePreview(id, 'cover');
  const pages = data && (data.pageCount === 1 ? '1 page' : `${data.pageCount} pages`);
  return (
    <Section title="PDF" aside={<Text variant="small">{pages}</Text>}>
      {error ? (
        <Notice tone="danger" title="Couldn't draw the preview" action={{ label: 'Try again', onPress: reload }}>
          {error.message}
        </Notice>
      ) : (
        <Touchable label="Open preview" onPress={() => nav.go('Preview', { id })}>
          <PagePicture cropped html={data?.html} />
          <Row gap="xs" style={styles.hint}>
            <Icon name="zoom-in" size={20} colour={colours.onHero} />
            <Text variant="label" colour={colours.onHero}>
              Open preview
            </Text>
          </Row>
        </Touchable>
      )}
      <DocumentActions id={id} />
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colours.hero,
  },
});
