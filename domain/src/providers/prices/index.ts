export * from './amountFormatting';
export * from './models';
export * from './parseTomanAmount';
export * from './schemas';
