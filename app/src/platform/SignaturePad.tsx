import type { PadStroke } from '@hvac/core/certificates/tracing';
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
  onRead(drawn: readonly PadStroke[]): void;
}

const BARE_PAD =
  '.m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none }' +
  '.m-signature-pad--footer { display: none }';

export function SignaturePad({ ref, onRead }: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clearSignature(),
    read: () => pad.current?.getData(),
  }));
  return (
    <SignatureCanvas
      ref={pad}
      penColor={colours.ink}
      backgroundColor={colours.paper}
      minWidth={1}
      maxWidth={3}
      webStyle={BARE_PAD}
      onGetData={(json) => onRead(JSON.parse(json) as PadStroke[])}
    />
  );
}
