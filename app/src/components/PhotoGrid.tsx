import type { Id, Photo } from '@hvac/core/records/common';
import { memo, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, radius, size, space } from '../constants/theme';
import { afterKey } from '../platform/afterKey';
import { confirm, showError } from '../store/feedback';
import { addPhotos } from '../store/images';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { MediaImage } from './MediaImage';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

const PAGE = 24;

interface Props {
  /** The certificate or job, so that a photo taken while Android closed the app returns to it. */
  ownerId: Id;
  photos: readonly Photo[];
  readOnly?: boolean;
  /** Called once for each photo of a batch, so it must add to the latest list, not to `photos`. */
  onAdd(photo: Photo): unknown;
  onCaption(imageId: Id, caption: string): unknown;
  onRemove(imageId: Id): unknown;
}

function AddTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: Action }): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.add}>
      {(busy) => (
        <>
          {busy ? <ActivityIndicator aria-hidden color={colours.heading} /> : <Icon name={icon} size={28} />}
          <Text variant="label" colour={colours.heading} centre>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

function Caption({ photo, onCaption }: Pick<Props, 'onCaption'> & { photo: Photo }): ReactElement {
  function type(text: string): void {
    afterKey(() => void Promise.resolve(onCaption(photo.image.id, text)).catch(showError));
  }
  return <TextField label="Caption" defaultValue={photo.caption} onChangeText={type} maxLength={200} />;
}

interface ThumbProps {
  photo: Photo;
  number: number;
  readOnly?: boolean;
  onOpen(photo: Photo): void;
}

const Thumb = memo(function Thumb({ photo, number, readOnly, onOpen }: ThumbProps): ReactElement {
  const label = [`Photo ${number}`, photo.caption].filter(Boolean).join(': ');
  return (
    <Touchable label={label} onPress={() => onOpen(photo)} style={styles.cell}>
      <MediaImage image={photo.printCopy ?? photo.image} label={label} style={styles.thumb} />
      <Text variant="small" numberOfLines={2}>
        {photo.caption || (readOnly ? '' : 'Add a caption')}
      </Text>
    </Touchable>
  );
});

function PhotoSheet({
  photo,
  readOnly,
  onCaption,
  onRemove,
  onClose,
}: Props & { photo: Photo; onClose(): void }): ReactElement {
  async function remove(): Promise<void> {
    if (!(await confirm({ title: 'Remove this photo?', label: 'Remove photo', danger: true }))) return;
    onClose();
    await onRemove(photo.image.id);
  }
  const footer = !readOnly && (
    <Row>
      <Button grow variant="danger" label="Remove" onPress={remove} />
      <Button grow label="Done" onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title="Photo" onClose={onClose} footer={footer}>
      <MediaImage image={photo.image} label={photo.caption || 'Photo'} fit="contain" style={styles.large} />
      {readOnly ? <Text>{photo.caption}</Text> : <Caption photo={photo} onCaption={onCaption} />}
    </Sheet>
  );
}

export function PhotoGrid(props: Props): ReactElement {
  const { ownerId, photos, readOnly, onAdd } = props;
  const [shown, setShown] = useState(PAGE);
  const [opened, open] = useState<Photo | null>(null);
  const recover = useEffectEvent(() => addPhotos('interrupted', ownerId, onAdd).catch(showError));
  useEffect(() => void recover(), []);
  const earlier = Math.max(0, photos.length - shown);

  return (
    <Stack gap="sm">
      {!readOnly && (
        <Row>
          <AddTile icon="add-a-photo" label="Take photo" onPress={() => addPhotos('camera', ownerId, onAdd)} />
          <AddTile icon="photo-library" label="Choose photos" onPress={() => addPhotos('library', ownerId, onAdd)} />
        </Row>
      )}
      {earlier > 0 && (
        <Button variant="link" label={`Show earlier photos (${earlier})`} onPress={() => setShown(shown + PAGE)} />
      )}
      <Row wrap gap="none" style={styles.grid}>
        {photos.slice(earlier).map((photo, index) => (
          <Thumb key={photo.image.id} photo={photo} number={earlier + index + 1} readOnly={readOnly} onOpen={open} />
        ))}
      </Row>
      {opened && <PhotoSheet {...props} photo={opened} onClose={() => open(null)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  add: {
    flex: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: size.outline,
    borderStyle: 'dashed',
    borderColor: colours.heading,
    borderRadius: radius.md,
    backgroundColor: colours.inset,
  },
  grid: { alignItems: 'flex-start', marginHorizontal: -space.xs },
  cell: { width: '33.33%', padding: space.xs, gap: space.xs },
  thumb: { width: '100%', aspectRatio: 1 },
  large: { width: '100%', aspectRatio: 4 / 3 },
});
