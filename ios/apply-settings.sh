#!/bin/sh
# Xcode build phase: validates the settings in .env and passes the Bugsnag key to the native code.
set -eu
cd "$PROJECT_DIR/.."

if [ "$CONFIGURATION" = Debug ]; then
  mode=development
else
  mode=production
  "$NODE_BINARY" --import tsx scripts/native/checkReleaseApiUrl.ts
fi

"$NODE_BINARY" --import tsx scripts/native/printBugsnagKey.ts "$mode" \
  > "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/BugsnagApiKey.txt"
