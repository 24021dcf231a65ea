import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { colours } from '../constants/theme';

export interface SignaturePadHandle {
  clear(): void;
  /** Answers through `onRead`. */
  read(): void;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** A PNG data address, cropped to the ink, or null when nothing is drawn. */
  onRead(dataUrl: string | null): void;
}

const BARE_PAD =
  '.m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none }' +
  '.m-signature-pad--footer { display: none }';

export function SignaturePad({ ref, onRead }: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clearSignature(),
    read: () => pad.current?.readSignature(),
  }));
  return (
    <SignatureCanvas
      ref={pad}
      trimWhitespace
      imageType="image/png"
      penColor={colours.ink}
      backgroundColor={colours.paper}
      minWidth={1}
      maxWidth={3}
      webStyle={BARE_PAD}
      onOK={onRead}
      onEmpty={() => onRead(null)}
    />
  );
}
