import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ApiError } from '../../api/client';
import { colors, radii } from '../../constants/theme';
import { layout } from '../common/Layout';
import { Text } from '../common/Text';
import { InkLayer } from './InkLayer';
import type { InkStore } from './inkStore';
import { boundsOf, placed, type Box } from './strokes';
import { scriptFontLoaded, TypedName } from './TypedName';
import { uploadSignature } from './uploadSignature';

export interface PaperHandle {
    /** Uploads what is on the paper, and gives the upload's id. */
    upload(): Promise<string>;
}

interface Props {
    ink: InkStore;
    /** Shown in place of the ink. */
    typedName: string | null;
    isEnabled: boolean;
    ref: Ref<PaperHandle>;
}

const nextFrame = (): Promise<unknown> => new Promise((resolve) => requestAnimationFrame(resolve));

function boxOf(view: View, parent: View): Promise<Box> {
    return new Promise((resolve, reject) => {
        view.measureLayout(
            parent,
            (x, y, width, height) => resolve({ x, y, width, height }),
            () => reject(ApiError.local('capture')),
        );
    });
}

export function Paper({ ink, typedName, isEnabled, ref }: Props): ReactElement {
    const { t } = useTranslation();
    const pad = useStore(ink, (state) => state.pad);
    const sheet = useRef<View>(null);
    const name = useRef<View>(null);

    useImperativeHandle(ref, () => ({
        async upload() {
            if (typedName !== null) await scriptFontLoaded();
            // The last stroke may not be on the screen yet.
            await nextFrame().then(nextFrame);
            if (!sheet.current) throw ApiError.local('capture');

            const { strokes, placement, pad: size } = ink.getState();
            const box = name.current
                ? await boxOf(name.current, sheet.current)
                : placed(boundsOf(strokes), placement);
            return uploadSignature(sheet.current, size, box);
        },
    }));

    return (
        <View
            role="img"
            accessible
            aria-label={
                typedName === null ? t('signature.pad') : t('signature.of', { name: typedName })
            }
            style={styles.paper}
        >
            {/* Outside the captured sheet, so that the picture holds the ink alone. */}
            <View style={styles.signingLine}>
                <Text variant="caption" muted>
                    {t(typedName === null ? 'signature.signHere' : 'signature.method.typed')}
                </Text>
            </View>
            <View
                ref={sheet}
                testID="signature-sheet"
                collapsable={false}
                onLayout={({ nativeEvent }) => ink.getState().resize(nativeEvent.layout)}
                style={[StyleSheet.absoluteFill, layout.centered]}
            >
                {typedName === null ? (
                    <InkLayer ink={ink} isEnabled={isEnabled} />
                ) : (
                    <TypedName ref={name} name={typedName} pad={pad} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    paper: {
        flex: 1,
        minHeight: 100,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: radii.card,
        backgroundColor: colors.card,
        userSelect: 'none',
    },
    signingLine: {
        position: 'absolute',
        top: '68%',
        right: 24,
        left: 24,
        paddingTop: 4,
        borderTopWidth: 1,
        borderColor: colors.inputBorder,
    },
});
