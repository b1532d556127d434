import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

/** A change waits until the hand has been still for this long. */
const STILL_MS = 1000;
/** A row that has just moved takes no tap for this long: the tap was aimed at another. */
const LOCKED_MS = 600;
/** Nobody has taken aim this soon after a list has appeared. */
const FIRST_GLANCE_MS = 400;

export interface SteadyRow<Row> {
    row: Row;
    /** No longer in the list, and holding its place for the moment. */
    isGone: boolean;
    isLocked: boolean;
}

/** Lets a live list change without moving another row under a finger that is about to tap. */
export function useSteadyRows<Row>(
    latest: Row[],
    keyOf: (row: Row) => string,
): { rows: SteadyRow<Row>[]; watchHand: ViewProps } {
    const isFocused = useIsFocused();
    const [placed, setPlaced] = useState(latest);
    const [movedFrom, setMovedFrom] = useState(Infinity);
    const hand = useRef({ isDown: false, movedAt: 0, listShownAt: 0 });
    const orderOf = (rows: Row[]): string => rows.map(keyOf).join();

    // New content in the same places, or new rows at the end, move nothing.
    const wouldMove = !orderOf(latest).startsWith(orderOf(placed));
    if (placed !== latest && !wouldMove) setPlaced(latest);

    const move = useEffectEvent((isNoticeable: boolean) => {
        const keys = placed.map(keyOf);
        const firstMoved = latest.findIndex((row, index) => keyOf(row) !== keys[index]);
        setPlaced(latest);
        if (isNoticeable && firstMoved >= 0) setMovedFrom(firstMoved);
    });

    useEffect(() => {
        if (isFocused) hand.current = { isDown: false, movedAt: 0, listShownAt: Date.now() };
    }, [isFocused]);

    useEffect(() => {
        if (!wouldMove) return undefined;
        const since = Date.now();
        const isNoticeable = isFocused && since - hand.current.listShownAt > FIRST_GLANCE_MS;
        const timer = setInterval(() => {
            const { isDown, movedAt } = hand.current;
            const isStill = !isDown && Date.now() - Math.max(since, movedAt) >= STILL_MS;
            if (isStill || !isNoticeable) move(isNoticeable);
        }, 50);
        return () => clearInterval(timer);
    }, [wouldMove, isFocused]);

    useEffect(() => {
        if (movedFrom === Infinity) return undefined;
        const timer = setTimeout(() => setMovedFrom(Infinity), LOCKED_MS);
        return () => clearTimeout(timer);
    }, [movedFrom]);

    function noteHand(isDown = hand.current.isDown): void {
        hand.current = { ...hand.current, isDown, movedAt: Date.now() };
    }

    const current = new Map(latest.map((row) => [keyOf(row), row]));
    return {
        rows: placed.map((row, index) => {
            const fresh = current.get(keyOf(row));
            return { row: fresh ?? row, isGone: !fresh, isLocked: index >= movedFrom };
        }),
        watchHand: {
            onPointerMove: () => noteHand(),
            onTouchStart: () => noteHand(true),
            onTouchEnd: () => noteHand(false),
            onTouchCancel: () => noteHand(false),
        },
    };
}
