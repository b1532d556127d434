const path = require('node:path');
const { withGradleProperties, AndroidConfig } = require('expo/config-plugins');
const { version } = require('./package.json');

const NAVY = '#1E3A8A';
const appId = process.env.APP_ID ?? 'app.nodmark';

// Relative to where Expo runs, because dev/app shares this file.
const asset = (name) => path.relative(process.cwd(), path.join(__dirname, 'assets', name));

// The offline copies alone can fill Android's default of 6 MB, and then no draft would save.
const withRoomForDrafts = (config) =>
    withGradleProperties(config, (gradle) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradle.modResults,
            'AsyncStorage_db_size_in_MB',
            '100',
        );
        return gradle;
    });

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    name: 'Nodmark',
    slug: 'nodmark',
    scheme: 'nodmark',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'light',
    icon: asset('icon.png'),
    ios: { bundleIdentifier: appId, supportsTablet: true },
    android: {
        package: appId,
        adaptiveIcon: { foregroundImage: asset('mark.png'), backgroundColor: NAVY },
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
        // Cached requests and a kept signature stay off cloud backups.
        allowBackup: false,
        // Expo asks for these by default. The system's picker and share sheet need none of them.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    web: { output: 'single', favicon: asset('favicon.png'), themeColor: NAVY },
    locales: {
        'zh-Hans': {
            ios: { NSCameraUsageDescription: 'Nodmark 使用相机将条码和二维码扫描到表单中。' },
        },
    },
    plugins: [
        withRoomForDrafts,
        'expo-router',
        'expo-font',
        '@react-native-community/datetimepicker',
        ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            { image: asset('mark.png'), imageWidth: 200, backgroundColor: NAVY },
        ],
        [
            'expo-notifications',
            { icon: asset('notification.png'), color: NAVY, defaultChannel: 'approvals' },
        ],
        [
            'expo-camera',
            {
                cameraPermission:
                    'Nodmark uses the camera to scan barcodes and QR codes into forms.',
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
    ],
    // Empty for the web app, which calls the server that it came from.
    extra: { apiUrl: process.env.API_URL ?? '' },
};
