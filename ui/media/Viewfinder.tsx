import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../state/deviceContext';
import { useT } from '../../state/preferences';
import { gap } from '../../theme';
import { Banner } from '../Banner';
import { Blank } from '../Blank';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Flow';
import { CameraIcon, SwapIcon } from '../icons';
import { Spinner } from '../Pending';

export function Viewfinder({ onShot }: { onShot(uri: string): void }): ReactNode {
  const t = useT();
  const { openSettings } = useDevice();
  const [permission, askAgain] = useCameraPermissions({ request: true });
  const camera = useRef<CameraView>(null);
  const [selfie, setSelfie] = useState(false);
  const [state, setState] = useState<'busy' | 'ready' | 'failed'>('busy');

  if (!permission) return <Spinner />;
  if (!permission.granted) {
    const allow = (): Promise<unknown> =>
      askAgain().then(({ granted }) => (granted ? undefined : openSettings()));
    return (
      <Blank
        icon={CameraIcon}
        title={t('media.noCamera')}
        action={{ label: t('common.openSettings'), onPress: allow }}
      />
    );
  }

  function shoot(): void {
    setState('busy');
    camera.current?.takePictureAsync().then(
      ({ uri }) => onShot(uri),
      () => setState('failed'),
    );
  }

  return (
    <>
      <CameraView
        ref={camera}
        facing={selfie ? 'front' : 'back'}
        onCameraReady={() => setState('ready')}
        onMountError={() => setState('failed')}
        style={styles.camera}
      />
      <Column style={styles.controls}>
        {state === 'failed' && <Banner mood="danger" text={t('media.cameraFailed')} />}
        <Row>
          <Button
            grow
            kind="filled"
            icon={CameraIcon}
            label={t('media.shoot')}
            busy={state === 'busy'}
            onPress={shoot}
          />
          <IconButton
            icon={SwapIcon}
            label={t('media.turnCamera')}
            onPress={() => setSelfie(!selfie)}
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 }, controls: { padding: gap.gutter } });
