import { Platform, type TextStyle } from 'react-native';

export const colors = {
    navy: '#1E3A8A',
    action: '#1D4ED8',
    page: '#F8FAFC',
    card: '#FFFFFF',
    text: '#0F172A',
    muted: '#64748B',
    rule: '#E2E8F0',
    inputBorder: '#8892A2',
    selected: '#EFF6FF',
    approve: '#047857',
    reject: '#DC2626',
    onNavy: '#FFFFFF',
    onNavyMuted: 'rgba(255, 255, 255, 0.8)',
    onNavyTint: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/** Text on its tint. */
export const tones = {
    waiting: { color: '#B45309', tint: '#FEF3E0' },
    active: { color: '#1D4ED8', tint: '#E6EFFE' },
    good: { color: '#047857', tint: '#E1F6EF' },
    bad: { color: '#B91C1C', tint: '#FDE8E8' },
    quiet: { color: '#4B5563', tint: '#ECEDEF' },
} as const;
export type Tone = keyof typeof tones;

export const fonts = {
    regular: 'Inter-Regular',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    script: 'Caveat-Regular',
} as const;

// Inter has no Chinese, and a browser's own fallback may be a serif.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

const type = (
    fontSize: number,
    lineHeight: number,
    font: string,
): Pick<TextStyle, 'fontSize' | 'lineHeight' | 'fontFamily'> => ({
    fontSize,
    lineHeight,
    fontFamily: family(font),
});

export const typography = {
    display: type(28, 34, fonts.bold),
    title: type(22, 28, fonts.bold),
    heading: type(18, 24, fonts.semiBold),
    strong: type(16, 22, fonts.semiBold),
    body: type(16, 22, fonts.regular),
    amount: { ...type(16, 22, fonts.semiBold), fontVariant: ['tabular-nums'] },
    label: type(14, 20, fonts.semiBold),
    small: type(14, 20, fonts.regular),
    caption: type(13, 18, fonts.regular),
    chip: type(12, 16, fonts.semiBold),
    section: { ...type(14, 20, fonts.semiBold), textTransform: 'uppercase', letterSpacing: 0.5 },
    serial: {
        fontSize: 13,
        lineHeight: 18,
        fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    },
} satisfies Record<string, TextStyle>;

export const radii = { input: 10, button: 12, tile: 14, card: 16, sheet: 20, page: 24 } as const;

export const shadows = {
    card: '0 2px 8px rgba(15, 23, 42, 0.07)',
    raised: '0 8px 24px rgba(15, 23, 42, 0.2)',
} as const;

export const sizes = {
    target: 44,
    control: 48,
    wideFrom: 900,
    rail: 232,
    dialog: 400,
    sheet: 560,
    column: 720,
    twoColumns: 1120,
} as const;

export const inputBox = {
    ...typography.body,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    color: colors.text,
} satisfies TextStyle;
