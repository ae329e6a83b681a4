import {createFakeDevice, type FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import type {TestContext} from '../support/testContext';
import {loadAppModules} from './loadAppModules';
import {runWithClock} from './phoneClock';
import {PhoneConnection} from './PhoneConnection';

/** The real sync module, without screens, on a stand-in phone that has its own clock and storage. */
export class SimulatedPhone {
  /** The phone's time minus the server's. */
  clockErrorMs = 0;
  alarmDelayMs = 0;
  /** The process keeps its memory, and its listeners receive nothing. */
  isSuspended = false;
  /** Makes the connection fail when the next acknowledgement is sent. */
  losesNextAcknowledgement = false;
  /** The server times at which an acknowledgement was lost. */
  readonly lostAcknowledgementTimes: number[] = [];
  /** Every notification that made a sound, with the server time. */
  readonly alerts = [];
  readonly device;
  readonly connection;
  readonly app;
  private readonly process;
  private isHandlingAlarm = false;

  constructor(
    private readonly context: TestContext,
    readonly ownerId: string,
    platform: FakeDeviceState['platform'],
  ) {
    this.device = createFakeDevice({platform});
    this.device.subscribe((state, previousState) => this.recordAlerts(state, previousState));
    this.connection = new PhoneConnection(context, name => this.admitRequest(name));
    this.connection.setUserId(ownerId);
    this.app = loadAppModules(this.connection.createSdkModules());

    const firebase = {auth: this.connection.auth, firestore: {}, publicFirestore: {}};
    const deviceServices = this.app.createFakeDeviceServices(this.device);
    const pushService = this.app.createPushService(firebase, deviceServices);
    this.app.updateSettings({language: 'en'});
    this.process = this.runAction(
      () => new this.app.FakeAppProcess(this.device, {...deviceServices, firebase, pushService}),
    );
    // The rendered app mounts the query client, which then refetches on return to the foreground.
    this.process.store.subscribe(({sync}) => sync?.queryClient.mount());
  }

  get state(): FakeDeviceState {
    return this.device.getState();
  }

  /** Null while the app is closed. */
  get sync() {
    return this.process.store.getState().sync;
  }

  get isSignedIn() {
    return this.connection.auth.currentUser?.uid === this.ownerId;
  }

  get isListening() {
    return this.state.isAppOpen && this.state.isOnline && !this.isSuspended;
  }

  runAction<Result>(action: () => Result) {
    return runWithClock(() => this.context.clock.now() + this.clockErrorMs, action);
  }

  updateDevice(state: Partial<FakeDeviceState>) {
    this.runAction(() => this.device.setState(state));
  }

  /** The user leaves an open app for the system settings, and then returns to it. */
  changeSystemSettings({clockErrorMs = this.clockErrorMs, ...state}) {
    this.updateDevice({...state, isInForeground: false});
    this.clockErrorMs = clockErrorMs;
    this.updateDevice({isInForeground: this.state.isAppOpen});
  }

  signIn(userId = this.ownerId) {
    this.runAction(() => this.connection.setUserId(userId));
  }

  signOut() {
    return this.runAction(() => this.app.endSession(this.sync, this.ownerId));
  }

  async fireDueAlarms() {
    this.isHandlingAlarm = true;
    await this.runAction(() => this.process.fireDueAlarms(Date.now() - this.alarmDelayMs));
    this.isHandlingAlarm = false;
  }

  runBackgroundTask() {
    return this.runAction(() => this.app.runBackgroundTask(this.device));
  }

  private admitRequest(name: string) {
    if (name === 'acknowledgeNotifications' && this.losesNextAcknowledgement) {
      this.losesNextAcknowledgement = false;
      this.lostAcknowledgementTimes.push(this.context.clock.now());
      this.device.setState({isOnline: false});
    }
    return this.state.isOnline && (this.state.isAppOpen || this.isHandlingAlarm);
  }

  private recordAlerts({notifications}: FakeDeviceState, previousState: FakeDeviceState) {
    for (const notification of notifications) {
      if (!notification.isSilent && !previousState.notifications.includes(notification)) {
        this.alerts.push({...notification, at: this.context.clock.now()});
      }
    }
  }
}
