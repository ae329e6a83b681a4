/* global jest */
const {NativeModules} = require('react-native');

// Notifee throws on import without its native module, and Jest imports it to derive the mock.
NativeModules.NotifeeApiModule = {addListener() {}, removeListeners() {}};

module.exports = jest.createMockFromModule('@notifee/react-native');

const notifee = module.exports.default;
notifee.getDisplayedNotifications.mockResolvedValue([]);
notifee.getInitialNotification.mockResolvedValue(null);
notifee.getTriggerNotifications.mockResolvedValue([]);
notifee.cancelAllNotifications.mockResolvedValue();
