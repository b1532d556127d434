import type { Locale } from '@nodmark/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const LANGUAGES: { value: Locale; label: string }[] = [
    { value: 'en', label: 'English' },
    { value: 'zh', label: '简体中文' },
];

void i18next.use(initReactI18next).init({
    resources: { en: { translation: en }, zh: { translation: zh } },
    lng: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
    // React escapes what it renders.
    interpolation: { escapeValue: false },
});

export const currentLanguage = (): Locale => (i18next.language === 'zh' ? 'zh' : 'en');

export function setLanguage(locale: Locale): void {
    if (locale !== currentLanguage()) void i18next.changeLanguage(locale);
}
