/**
 * The services that an entry point passes to `<App>`.
 * Each `subscribe`, `intercept…` and `on…` method returns a function that removes its listener.
 *
 * @typedef {object} Services
 * @property {{records: KeyValueStorage, cache: KeyValueStorage}} storage
 *   Two databases. `records` holds what users created; `cache` can be downloaded again.
 *   Each runs its calls in order.
 * @property {SecureStorage} secureStorage
 * @property {Network} network
 * @property {Camera} camera
 * @property {{playTone: (outcome: Outcome) => void}} sound
 * @property {{playVibration: (outcome: Outcome) => void}} haptics
 * @property {Notifications} notifications
 * @property {PushService} push
 * @property {Device} device
 *
 * @typedef {import('@react-native-async-storage/async-storage').AsyncStorage} KeyValueStorage
 * @typedef {'success' | 'error'} Outcome
 *
 * @typedef {object} SecureStorage
 * @property {() => Promise<string | null>} readSecret
 * @property {(secret: string) => Promise<void>} writeSecret
 * @property {() => Promise<void>} clearSecret
 *
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe
 *   Calls `listener` with the current status and with each change.
 * @property {import('axios').AxiosRequestConfig['adapter']} httpAdapter
 *
 * @typedef {object} Camera
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {() => Promise<'granted' | 'denied' | 'undetermined' | 'absent'>} getStatus
 * @property {() => Promise<boolean>} hasTorch
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {object} CameraViewProps
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(codes: string[]) => void} onCodesDetected
 *   Called for each analyzed frame with the codes in view, nearest to the center first, or with [].
 * @property {import('react-native').ViewStyle} style
 *
 * @typedef {object} Notifications
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<boolean>} hasPermission
 * @property {() => Promise<void>} openSettings
 * @property {(content: NotificationContent & {id: string}) => Promise<void>} showNotification
 * @property {(listener: () => void) => () => void} onNotificationPress
 *   Also reports, once, a press from before the listener was added, such as one that started the app.
 * @property {(content: NotificationContent) => Promise<void>} startForegroundService
 * @property {() => Promise<void>} stopForegroundService
 *
 * @typedef {{title: string, body: string, channelName: string}} NotificationContent
 *
 * @typedef {object} PushService
 * @property {(token: string, warehouseId: string) => void} register
 * @property {() => void} unregister
 * @property {(listener: (event: {type: string}) => void) => () => void} onMessage
 *
 * @typedef {object} Device
 * @property {string} id
 * @property {string} appVersion
 * @property {string[]} locales Language tags, the preferred one first.
 * @property {boolean} uses24HourClock
 * @property {(listener: () => void) => () => void} interceptBackButton
 */

export {};
