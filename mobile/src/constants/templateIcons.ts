import type { IconName } from '../components/common/Icon';

/** By the name that a template stores. */
export const TEMPLATE_ICONS = {
    document: 'document-text-outline',
    calendar: 'calendar-outline',
    receipt: 'receipt-outline',
    card: 'card-outline',
    cart: 'cart-outline',
    briefcase: 'briefcase-outline',
    person: 'person-add-outline',
    airplane: 'airplane-outline',
    laptop: 'laptop-outline',
    time: 'time-outline',
} as const satisfies Record<string, IconName>;

export type TemplateIcon = keyof typeof TEMPLATE_ICONS;

export const TEMPLATE_ICON_NAMES = Object.keys(TEMPLATE_ICONS) as TemplateIcon[];

export function glyphOf(stored: string): IconName {
    return TEMPLATE_ICONS[TEMPLATE_ICON_NAMES.find((name) => name === stored) ?? 'document'];
}
