import { createStore, type StoreApi } from 'zustand';
import {
    boundsOf,
    extendStroke,
    fitInto,
    placed,
    startStroke,
    UNMOVED,
    type Placement,
    type Size,
    type Stroke,
} from './strokes';

interface Touch {
    id: number;
    x: number;
    y: number;
}

interface Ink {
    strokes: Stroke[];
    placement: Placement;
    pad: Size;
    penDown: (touch: Touch) => void;
    penMove: (touch: Touch) => void;
    penUp: (touch: Touch) => void;
    liftPen: () => void;
    resize: (pad: Size) => void;
    replace: (strokes: Stroke[]) => void;
    undo: () => void;
}

export type InkStore = StoreApi<Ink>;

const within = (value: number, limit: number): number => Math.min(Math.max(value, 0), limit);

/** One pad's ink. It lives outside React's state, so that drawing redraws the ink alone. */
export function createInkStore(): InkStore {
    /** The finger that is drawing. Any other is ignored. */
    let pen: { id: number; movedAt: number } | null = null;

    return createStore<Ink>((set, get) => {
        function inkPointAt({ x, y }: Touch): [number, number] {
            const { placement, pad } = get();
            return [
                (within(x, pad.width) - placement.x) / placement.scale,
                (within(y, pad.height) - placement.y) / placement.scale,
            ];
        }

        return {
            strokes: [],
            placement: UNMOVED,
            pad: { width: 0, height: 0 },

            penDown(touch) {
                if (pen) return;
                pen = { id: touch.id, movedAt: Date.now() };
                set({ strokes: [...get().strokes, startStroke(...inkPointAt(touch))] });
            },
            penMove(touch) {
                const { strokes } = get();
                const current = strokes.at(-1);
                if (pen?.id !== touch.id || !current) return;
                const longer = extendStroke(
                    current,
                    ...inkPointAt(touch),
                    Date.now() - pen.movedAt,
                );
                if (longer === current) return;
                pen.movedAt = Date.now();
                set({ strokes: [...strokes.slice(0, -1), longer] });
            },
            penUp(touch) {
                get().penMove(touch);
                if (pen?.id === touch.id) pen = null;
            },
            liftPen() {
                pen = null;
            },

            resize(pad) {
                const { strokes, placement } = get();
                if (pad.width === 0 || pad.height === 0) return;
                set({ pad });
                if (strokes.length === 0) return;
                const { x, y, width, height } = placed(boundsOf(strokes), placement);
                const staysPut =
                    placement.scale === 1 && x + width <= pad.width && y + height <= pad.height;
                if (staysPut) return;
                pen = null;
                set({ placement: fitInto(pad, strokes) });
            },
            replace(strokes) {
                pen = null;
                set({
                    strokes,
                    placement: strokes.length > 0 ? fitInto(get().pad, strokes) : UNMOVED,
                });
            },
            undo() {
                const strokes = get().strokes.slice(0, -1);
                pen = null;
                set(strokes.length > 0 ? { strokes } : { strokes, placement: UNMOVED });
            },
        };
    });
}
