import type {ProviderProfile, User} from '@havali/domain';

type UserFields = Pick<User, 'id' | 'phone' | 'displayName' | 'createdAt'> & Partial<User>;

export function createUser(fields: UserFields): User {
  return {
    cityId: 'tehran',
    language: 'fa',
    isProviderMode: false,
    areNotificationsEnabled: true,
    pushToken: null,
    savedProviderIds: [],
    unreadSupportCount: 0,
    providerId: null,
    ...fields,
  };
}

export function createOwner(provider: ProviderProfile): User {
  const {id, userId, contactPhone, displayName, cityId, createdAt} = provider;
  return createUser({
    id: userId,
    phone: contactPhone,
    displayName,
    cityId,
    createdAt,
    providerId: id,
    isProviderMode: true,
  });
}
