"use strict";
// Runs the Expo CLI without network requests. The `--offline` flag is no
// substitute: it applies after telemetry starts and conflicts with `--localhost`.
process.env.EXPO_OFFLINE = "1";
process.env.EXPO_NO_TELEMETRY = "1";
require("expo/bin/cli");
