import { DEFAULT_ACCENT, parseColour } from '@hvac/core/documents/accent';
import type { Company } from '@hvac/core/team/records';
import { useDeferredValue, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormScreen } from '../../components/FormScreen';
import { FormText } from '../../components/FormText';
import { Icon } from '../../components/Icon';
import { Row, Section } from '../../components/Layout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { LogoField } from '../../components/LogoField';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, radius, size } from '../../constants/theme';
import { saveCompany, useCompany } from '../../store/team/company';
import { useBrandingPreview } from '../../store/documents/documents';
import { keepImage } from '../../store/images';
import { MastersOnly } from '../team/MastersOnly';
import { PagePicture } from './PagePicture';

type Branding = Pick<Company, 'logo' | 'accentColour' | 'footerText'>;

/** Inks for the certificate, so they do not follow the app's theme. */
const SWATCHES = {
  Orange: DEFAULT_ACCENT,
  Red: '#C62828',
  Green: '#15803D',
  Teal: '#0E7490',
  Blue: '#1D4ED8',
  Slate: '#475569',
};

function BrandingFields(): ReactElement {
  const { control, setValue } = useFormContext<Branding>();
  const [logo, typed, footerText] = useWatch({ control, name: ['logo', 'accentColour', 'footerText'] });
  const accentColour = parseColour(typed) || DEFAULT_ACCENT;
  const preview = useBrandingPreview({ logo, accentColour, footerText: useDeferredValue(footerText) });
  const change = { shouldDirty: true, shouldValidate: true };
  return (
    <>
      <LogoField value={logo} onChange={async (image) => setValue('logo', image && (await keepImage(image)), change)} />
      <FormText
        control={control}
        name="accentColour"
        label="Accent colour"
        entry="code"
        placeholder={DEFAULT_ACCENT}
        maxLength={12}
        rules={{
          validate: (text) => parseColour(String(text)) !== null || 'Enter a colour like #1D4ED8, or choose one below.',
        }}
      />
      <Row role="radiogroup" aria-label="Usual colours" gap="xs" wrap spread>
        {Object.entries(SWATCHES).map(([name, colour]) => (
          <Touchable
            key={name}
            role="radio"
            label={name}
            aria-checked={colour === accentColour}
            onPress={() => setValue('accentColour', colour, change)}
            style={[styles.swatch, { backgroundColor: colour }]}
          >
            {colour === accentColour && <Icon name="check" size={26} colour={colours.paper} />}
          </Touchable>
        ))}
      </Row>
      <FormText
        control={control}
        name="footerText"
        label="Footer text"
        hint="At the foot of every page: a company number, VAT number or website."
        multiline
        maxLength={240}
      />
      <Section title="Preview">
        <Loaded live={preview}>{(html) => <PagePicture html={html} />}</Loaded>
        <Text variant="muted">Certificates already submitted keep the branding that they were signed with.</Text>
      </Section>
    </>
  );
}

function save({ accentColour, ...changed }: Partial<Branding>): Promise<void> {
  return saveCompany(
    accentColour === undefined ? changed : { ...changed, accentColour: parseColour(accentColour) ?? '' },
  );
}

const TITLE = 'Branding';

export default function BrandingScreen(): ReactElement {
  return (
    <MastersOnly title={TITLE}>
      <LoadedScreen title={TITLE} live={useCompany()} what="company">
        {({ logo, accentColour, footerText }) => (
          <FormScreen<Branding> title={TITLE} values={{ logo, accentColour, footerText }} onSave={save}>
            <BrandingFields />
          </FormScreen>
        )}
      </LoadedScreen>
    </MastersOnly>
  );
}

const styles = StyleSheet.create({
  swatch: { width: size.target, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
