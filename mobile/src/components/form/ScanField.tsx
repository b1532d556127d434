import { Camera, CameraView, type BarcodeType } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { prepareBarcodeReader } from '../../services/barcodeReader';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField, type TextFieldProps } from '../common/TextField';

const SCANNER: { barcodeTypes: BarcodeType[] } = {
    barcodeTypes: [
        'qr',
        'datamatrix',
        'pdf417',
        'aztec',
        'ean13',
        'ean8',
        'upc_a',
        'upc_e',
        'code39',
        'code93',
        'code128',
        'itf14',
    ],
};

export function ScanField(props: TextFieldProps): ReactElement {
    const { t } = useTranslation();
    const [camera, setCamera] = useState<'closed' | 'open' | 'unavailable'>('closed');

    async function open(): Promise<void> {
        const { granted } = await Camera.requestCameraPermissionsAsync();
        if (granted) await prepareBarcodeReader();
        setCamera(granted ? 'open' : 'unavailable');
    }

    return (
        <>
            <TextField
                {...props}
                purpose="verbatim"
                hint={t(camera === 'unavailable' ? 'form.noCamera' : 'form.scanHint')}
                beside={
                    <Button
                        kind="secondary"
                        icon="scan-outline"
                        label={t('form.scan')}
                        onPress={() => void open().catch(() => setCamera('unavailable'))}
                    />
                }
            />
            {camera === 'open' && (
                <Sheet title={props.label} onClose={() => setCamera('closed')}>
                    <CameraView
                        facing="back"
                        barcodeScannerSettings={SCANNER}
                        onMountError={() => setCamera('unavailable')}
                        onBarcodeScanned={({ data }) => {
                            props.onChange(data);
                            setCamera('closed');
                        }}
                        style={styles.camera}
                    />
                    <Text variant="small" muted centered>
                        {t('form.aim')}
                    </Text>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    camera: { height: 300, borderRadius: radii.button, overflow: 'hidden' },
});
