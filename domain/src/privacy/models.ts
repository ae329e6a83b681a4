// Type aliases, because i18next derives no message keys from an interface.
export type LegalSection = {title: string; paragraphs: string[]};
export type LegalDocument = {title: string; sections: LegalSection[]};
