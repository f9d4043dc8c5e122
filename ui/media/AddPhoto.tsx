import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState, type ReactNode } from 'react';
import { formatTime } from '../../core/format';
import type { Picked } from '../../state/media/uploads';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { Button } from '../Button';
import { Row } from '../Flow';
import { CameraIcon, ImageIcon } from '../icons';
import { Sheet } from '../Sheet';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** How many more photos there is room for. */
  room: number;
  onPicked(photos: Picked[]): void;
}

/** The two ways to a photo: the library and the camera. */
export function AddPhoto({ room, onPicked }: Props): ReactNode {
  const t = useT();
  const toast = useToast();
  const [shooting, setShooting] = useState(false);

  async function pick(): Promise<void> {
    try {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: room > 1,
        selectionLimit: room,
        orderedSelection: true,
      });
      if (!assets) return;
      // Not every picker keeps to the limit.
      if (assets.length > room) toast(t('media.noRoom'));
      onPicked(
        assets.slice(0, room).map(({ uri, fileName }, index) => ({
          uri,
          name: fileName ?? t('media.numbered', { number: index + 1 }),
        })),
      );
    } catch {
      toast(t('problems.not_a_photo'));
    }
  }

  return (
    <Row>
      <Button grow icon={ImageIcon} label={t('media.library')} onPress={pick} />
      <Button grow icon={CameraIcon} label={t('media.camera')} onPress={() => setShooting(true)} />
      <Sheet
        size="full"
        open={shooting}
        title={t('media.camera')}
        onClose={() => setShooting(false)}
      >
        <Viewfinder
          onShot={(uri) => {
            setShooting(false);
            onPicked([{ uri, name: t('media.shotAt', { time: formatTime(Date.now()) }) }]);
          }}
        />
      </Sheet>
    </Row>
  );
}
