import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { ApiError } from '../../api/client';
import { uploadsApi } from '../../api/uploads.api';
import { localFiles } from '../../services/localFiles';
import type { Box, Size } from './strokes';

/** Sharp in print at the size that the record shows it. */
const LARGEST: Size = { width: 720, height: 300 };
/** Pixels to a point. Any fewer, and a quick thin line would fade below what counts as ink. */
const LEAST_DENSITY = 0.75;

async function capture(paper: View, pad: Size, ink: Box): Promise<string> {
    const shot = await captureRef(paper, {
        format: 'png',
        result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    });
    const context = ImageManipulator.manipulate(shot);
    const whole = await context.renderAsync();
    const density = whole.width / pad.width;

    const originX = Math.max(0, Math.floor(ink.x * density));
    const originY = Math.max(0, Math.floor(ink.y * density));
    const width = Math.min(whole.width - originX, Math.ceil(ink.width * density));
    const height = Math.min(whole.height - originY, Math.ceil(ink.height * density));
    context.crop({ originX, originY, width, height });

    const shrink = Math.max(
        Math.min(LARGEST.width / width, LARGEST.height / height),
        LEAST_DENSITY / density,
    );
    if (shrink < 1)
        context.resize({ width: Math.round(width * shrink), height: Math.round(height * shrink) });
    return (await (await context.renderAsync()).saveAsync({ format: SaveFormat.PNG })).uri;
}

/** Captures the paper, trims it to the ink, shrinks it and uploads it. Gives the upload's id. */
export async function uploadSignature(paper: View, pad: Size, ink: Box): Promise<string> {
    const uri = await capture(paper, pad, ink).catch(() => {
        throw ApiError.local('capture');
    });
    const file = await localFiles.formPart({ uri }, 'image/png');
    return (await uploadsApi.upload('signature', file, 'signature.png')).id;
}
