// Runs Expo's command line with no account, telemetry or network, unless the environment says otherwise.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

await import('expo/bin/cli');
