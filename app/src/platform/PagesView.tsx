import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface PagesViewProps {
  label: string;
  html: string;
  /** 1 fits a page to the view's width. Without it the view is a picture, which takes no touches. */
  zoom?: number;
}

/** Shows a document's HTML. It fills its parent. */
export function PagesView({ label, html, zoom }: PagesViewProps): ReactElement {
  const view = useRef<WebView>(null);
  const [life, setLife] = useState(0);
  // The system may end the page's process while the app is away, which leaves the view blank.
  const revive = (): void => setLife(life + 1);
  const still = zoom === undefined;
  const widen = `document.body.style.width = '${(zoom ?? 1) * 100}%'; true;`;
  useEffect(() => view.current?.injectJavaScript(widen), [widen]);
  return (
    <WebView
      key={life}
      ref={view}
      aria-label={label}
      source={{ html }}
      originWhitelist={['about:*']}
      injectedJavaScript={widen}
      containerStyle={still && styles.still}
      scrollEnabled={!still}
      textZoom={100}
      dataDetectorTypes={['none']}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
  still: { pointerEvents: 'none' },
});
