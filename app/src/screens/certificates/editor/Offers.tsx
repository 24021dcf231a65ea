import { hasPlace, isInPlace, isStale, openOffers, usingOffer, withoutOffer } from '@hvac/core/certificates/offering';
import type { Offer } from '@hvac/core/certificates/offers';
import { describeOffer, hasField } from '@hvac/core/certificates/offerText';
import { isHeld } from '@hvac/core/certificates/stages/held';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Inset, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { tones } from '../../../constants/theme';
import { confirm } from '../../../store/feedback';
import { useDraft, useEditor } from './context';

const REPLACE = {
  title: 'Replace the newer entry?',
  message: 'This has been changed again since the other value was offered.',
  label: 'Replace',
  danger: true,
};

function OfferCard({ offer, named }: { offer: Offer; named?: boolean }): ReactElement {
  const { get, change } = useEditor();
  const { name, text } = describeOffer(get(), offer);
  const { text: ink, fill } = tones.warning;
  const held = isHeld(get(), offer.path);
  async function use(): Promise<void> {
    if (!isStale(get(), offer) || (await confirm(REPLACE))) await change((draft) => usingOffer(draft, offer));
  }
  return (
    <Inset role="group" aria-label={`Other value for ${name}`} style={{ backgroundColor: fill }}>
      <Text variant="muted" colour={ink}>
        {named ? `Also entered for ${name}` : 'Also entered'}
      </Text>
      <Text variant="strong" selectable>
        {text}
      </Text>
      {held && (
        <Text variant="muted" colour={ink}>
          The pressure test is signed, so this is not on it. To use it, withdraw the signed test first.
        </Text>
      )}
      <Row>
        <Button grow variant="outline" label="Dismiss" onPress={() => change((draft) => withoutOffer(draft, offer))} />
        {!held && hasPlace(get(), offer) && <Button grow variant="outline" label="Use this" onPress={use} />}
      </Row>
    </Inset>
  );
}

/** What someone else entered in a field at the same time. */
export function FieldOffers({ path }: { path: string }): ReactElement {
  const draft = useDraft();
  const offers = draft.offers.filter((offer) => offer.path === path && !isInPlace(draft, offer));
  return (
    <>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </>
  );
}

/** The offers that have no field to stand beside, or else all of them. */
export function NamedOffers({ all }: { all: boolean }): ReactElement {
  const draft = useDraft();
  const offers = openOffers(draft).filter((offer) => all || !hasField(draft, offer) || isHeld(draft, offer.path));
  return (
    <>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} named />
      ))}
    </>
  );
}

export function OpenOffersNotice(): ReactElement | null {
  const draft = useDraft();
  const lines = openOffers(draft).map((offer) => describeOffer(draft, offer));
  if (lines.length === 0) return null;
  return (
    <Notice tone="warning" title="Also entered, and dropped if you submit">
      {lines.map(({ name, text }) => `${name}: ${text}`).join('\n')}
    </Notice>
  );
}
