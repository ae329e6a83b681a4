export * from './codec';
export * from './filtering';
export {getRowProviderId, type ListingRow} from './listingRow';
export * from './models';
export * from './nameListing';
export * from './selection';
export * from './shardJson';
export * from './sorting';
