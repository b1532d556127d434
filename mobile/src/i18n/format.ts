import { formatDecimal, LIMITS, type NumberMarks, type Value, type ValueKind } from '@nodmark/core';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { currentLanguage } from '.';

const [device] = getLocales();

/** Numbers are shown as they are typed: by the device's settings, whatever the language. */
export const NUMBER_MARKS: NumberMarks = {
    decimal: device.decimalSeparator === ',' ? ',' : '.',
    group: device.digitGroupingSeparator ?? ' ',
};

const DATE_STYLES = {
    day: { dateStyle: 'medium', timeZone: 'UTC' },
    time: { dateStyle: 'medium', timeStyle: 'short' },
} as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(style: keyof typeof DATE_STYLES, date: string): string {
    const language = currentLanguage();
    // The device's region orders day and month, where it speaks the app's language.
    const tag = device.languageCode === language ? device.languageTag : language;
    const formatter =
        formatters.get(tag + style) ?? new Intl.DateTimeFormat(tag, DATE_STYLES[style]);
    formatters.set(tag + style, formatter);
    return Number.isNaN(Date.parse(date)) ? date : formatter.format(new Date(date));
}

export const formatDay = (day: string): string => formatDate('day', day);
export const formatTime = (instant: string): string => formatDate('time', instant);
export const formatNumber = (decimal: string): string => formatDecimal(decimal, NUMBER_MARKS);
export const formatList = (items: string[]): string => items.join(t('common.listSeparator'));

export function formatValue(kind: ValueKind, value: Value | undefined): string {
    if (!value?.length) return '—';
    if (Array.isArray(value)) return formatList(value);
    if (kind === 'number') return formatNumber(value);
    return kind === 'date' ? formatDay(value) : value;
}

export function formatNames(names: string[], shown = 5): string {
    if (names.length <= shown + 1) return formatList(names);
    return t('common.andOthers', {
        names: formatList(names.slice(0, shown)),
        others: names.length - shown,
    });
}

export const formatCount = (count: number): string =>
    count >= LIMITS.count ? `${LIMITS.count - 1}+` : String(count);

export function formatSize(bytes: number): string {
    const kilobytes = Math.ceil(bytes / 1024);
    return kilobytes < 1000
        ? `${kilobytes} KB`
        : `${formatNumber((kilobytes / 1024).toFixed(1))} MB`;
}

export function formatWait(since: string, now: number): string {
    const minutes = Math.floor((now - Date.parse(since)) / 60_000);
    if (minutes < 1) return t('wait.justIn');
    if (minutes < 60) return t('wait.minutes', { minutes });
    const hours = Math.floor(minutes / 60);
    return hours < 24
        ? t('wait.hours', { hours })
        : t('wait.days', { count: Math.floor(hours / 24) });
}
