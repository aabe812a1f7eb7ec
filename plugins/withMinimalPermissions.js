const { AndroidConfig } = require('expo/config-plugins');

const INTERNET_PERMISSION = 'android.permission.INTERNET';

const UNUSED_PERMISSIONS = [
  // Declared by Expo's template and expo-file-system.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Declared by Firebase Cloud Messaging, which expo-notifications links for push notifications.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Declared by ShortcutBadger, which expo-notifications links for launcher badge counts.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Removes unused permissions from the merged Android manifest, and INTERNET unless `allowsInternet` is true. */
module.exports = function withMinimalPermissions(config, { allowsInternet }) {
  const blockedPermissions = allowsInternet ? UNUSED_PERMISSIONS : [INTERNET_PERMISSION, ...UNUSED_PERMISSIONS];
  return AndroidConfig.Permissions.withBlockedPermissions(config, blockedPermissions);
};
