export const LANGUAGES = ['fa', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;
