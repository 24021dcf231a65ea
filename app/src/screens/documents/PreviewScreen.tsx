import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { colours, space } from '../../constants/theme';
import { useParams } from '../../navigation/useNav';
import { PagesView } from '../../platform/PagesView';
import { usePreview } from '../../store/documents/documents';
import { DocumentActions } from './DocumentActions';

const ZOOMS = [1, 1.5, 2, 3] as const;

export default function PreviewScreen(): ReactElement {
  const { id } = useParams('Preview');
  const [run, setRun] = useState(0);
  const [step, setStep] = useState(0);
  const live = usePreview(id, run);
  const { first = 1, last = 1, pageCount = 1, number, missing = [] } = live.data ?? {};
  const zoom = ZOOMS[step] ?? 1;

  const zoomButtons = (
    <>
      <IconButton icon="zoom-out" label="Zoom out" disabled={step === 0} onPress={() => setStep(step - 1)} />
      <IconButton
        icon="zoom-in"
        label="Zoom in"
        disabled={step === ZOOMS.length - 1}
        onPress={() => setStep(step + 1)}
      />
    </>
  );
  const footer = (
    <>
      {missing.length > 0 && (
        <Notice tone="warning" action={{ label: 'Look again', onPress: live.reload }}>
          {`Not on this device yet: ${missing.join(', ')}.`}
        </Notice>
      )}
      {last - first + 1 < pageCount && (
        <Row spread>
          <IconButton
            icon="chevron-left"
            label="Earlier pages"
            disabled={first === 1}
            onPress={() => setRun(Math.max(0, run - 1))}
          />
          <Text variant="label">{`${first === last ? `Page ${first}` : `Pages ${first} to ${last}`} of ${pageCount}`}</Text>
          <IconButton
            icon="chevron-right"
            label="Later pages"
            disabled={last === pageCount}
            onPress={() => setRun(run + 1)}
          />
        </Row>
      )}
      <DocumentActions id={id} />
    </>
  );

  return (
    <Screen
      title="Preview"
      subtitle={number && `${number} · ${zoom * 100}%`}
      scroll={false}
      actions={zoomButtons}
      footer={footer}
    >
      <Loaded live={live}>
        {({ html }) => (
          <View style={styles.desk}>
            <View style={styles.pages}>
              <PagesView label="Certificate pages" html={html} zoom={zoom} />
            </View>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: colours.border, paddingHorizontal: space.sm, paddingTop: space.sm },
  pages: { flex: 1, width: '100%', maxWidth: 900, alignSelf: 'center' },
});
