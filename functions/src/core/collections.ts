import {
  AppError,
  type CallStatistics,
  type Category,
  type City,
  type ContactEvent,
  type FollowUp,
  type IdentityDocument,
  type License,
  type PortfolioItem,
  type ProfileChange,
  type ProviderProfile,
  type Published,
  type Review,
  type SupportMessage,
  type User,
} from '@havali/domain';
import type {CollectionReference, DocumentSnapshot, Firestore} from 'firebase-admin/firestore';

/** The collections that features share. A feature's private collection is typed beside its code. */
export interface Collections {
  users: CollectionReference<User>;
  cities: CollectionReference<Published<City>>;
  categories: CollectionReference<Published<Category>>;
  providers: CollectionReference<ProviderProfile>;
  profileChanges: CollectionReference<ProfileChange>;
  identityDocuments: CollectionReference<IdentityDocument>;
  licenses: CollectionReference<License>;
  portfolio: CollectionReference<PortfolioItem>;
  reviews: CollectionReference<Review>;
  contactEvents: CollectionReference<ContactEvent>;
  callStatistics: CollectionReference<CallStatistics>;
  followUps: CollectionReference<FollowUp>;
  supportMessages: CollectionReference<SupportMessage>;
}

export function getCollection<Data>(firestore: Firestore, name: string): CollectionReference<Data> {
  return firestore.collection(name) as CollectionReference<Data>;
}

export function createCollections(firestore: Firestore): Collections {
  return {
    users: getCollection(firestore, 'users'),
    cities: getCollection(firestore, 'cities'),
    categories: getCollection(firestore, 'categories'),
    providers: getCollection(firestore, 'providers'),
    profileChanges: getCollection(firestore, 'profileChanges'),
    identityDocuments: getCollection(firestore, 'identityDocuments'),
    licenses: getCollection(firestore, 'licenses'),
    portfolio: getCollection(firestore, 'portfolio'),
    reviews: getCollection(firestore, 'reviews'),
    contactEvents: getCollection(firestore, 'contactEvents'),
    callStatistics: getCollection(firestore, 'callStatistics'),
    followUps: getCollection(firestore, 'followUps'),
    supportMessages: getCollection(firestore, 'supportMessages'),
  };
}

/** Returns the snapshot's data, or throws `notFound`. */
export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (!data) {
    throw new AppError('notFound', `Document ${snapshot.ref.path} does not exist`);
  }
  return data;
}
