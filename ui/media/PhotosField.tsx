import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Uploads } from '../../state/media/uploads';
import { useT } from '../../state/preferences';
import { corner, gap, themed } from '../../theme';
import { Banner } from '../Banner';
import { IconButton } from '../Button';
import { Field, useField, type FieldProps } from '../form/Field';
import { CaretLeftIcon, XIcon } from '../icons';
import { AddPhoto } from './AddPhoto';
import { Photo } from './Photo';

/** The value of a `PhotosField` that starts with at most one stored photo. */
export const asPhotos = (url: string | null | undefined): string[] => (url ? [url] : []);

interface Props extends FieldProps {
  uploads: Uploads;
  most?: number;
}

/** Photos to add, remove and reorder. Its value is a list of the keys that `uploads` goes by. */
export function PhotosField({ uploads, most = 1, ...field }: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const { value: keys, set } = useField<string[]>(field.name);
  const without = (key: string): string[] => keys.filter((other) => other !== key);

  function moveEarlier(key: string, index: number): void {
    const others = without(key);
    set([...others.slice(0, index - 1), key, ...others.slice(index - 1)]);
  }

  return (
    <Field {...field}>
      {keys.length > 0 && (
        <View style={styles.grid}>
          {keys.map((key, index) => {
            const { uri = key, progress, failure } = uploads.byKey[key] ?? {};
            const number = index + 1;
            return (
              <View key={key} style={[styles.tile, !!failure && styles.failed]}>
                <Photo
                  small
                  url={uri}
                  label={t('media.numbered', { number })}
                  style={styles.photo}
                />
                <View style={styles.buttons}>
                  <IconButton
                    kind="floating"
                    icon={XIcon}
                    label={t('media.remove', { number })}
                    onPress={() => set(without(key))}
                  />
                  {index > 0 && (
                    <IconButton
                      kind="floating"
                      icon={CaretLeftIcon}
                      label={t('media.moveEarlier', { number })}
                      onPress={() => moveEarlier(key, index)}
                    />
                  )}
                </View>
                {progress !== undefined && (
                  <View
                    role="progressbar"
                    aria-label={t('media.uploading')}
                    aria-valuenow={Math.round(progress * 100)}
                    style={styles.track}
                  >
                    <View style={[styles.done, { width: `${5 + progress * 90}%` }]} />
                  </View>
                )}
              </View>
            );
          })}
        </View>
      )}
      {keys.map((key) => {
        const failure = uploads.byKey[key]?.failure;
        return (
          failure && (
            <Banner
              key={key}
              mood="danger"
              text={failure}
              action={{ label: t('common.retry'), onPress: () => uploads.retry(key) }}
            />
          )
        );
      })}
      {keys.length < most && (
        <AddPhoto
          room={most - keys.length}
          onPicked={(photos) => set([...keys, ...photos.map(uploads.add)])}
        />
      )}
    </Field>
  );
}

const useStyles = themed((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  tile: {
    width: '31%',
    minWidth: 102,
    aspectRatio: 4 / 5,
    overflow: 'hidden',
    justifyContent: 'space-between',
    borderRadius: corner.field,
  },
  failed: { borderWidth: 3, borderColor: colors.danger },
  photo: { position: 'absolute', inset: 0 },
  buttons: { flexDirection: 'row-reverse', justifyContent: 'space-between', padding: gap.xs },
  track: { height: 6, margin: gap.sm, borderRadius: corner.round, backgroundColor: colors.frost },
  done: { height: 6, borderRadius: corner.round, backgroundColor: colors.accentFill },
}));
