#!/bin/sh
# Xcode build phase that applies the untracked configuration to the built app.
set -eu

repository_root="$SRCROOT/.."
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
firebase_source="$SRCROOT/GoogleService-Info.plist"
firebase_destination="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and a development server use cleartext HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
else
  "$NODE_BINARY" "$repository_root/scripts/checkReleaseSettings.js"
fi

maps_key=$("$NODE_BINARY" "$repository_root/scripts/printBuildSetting.js" GOOGLE_MAPS_IOS_KEY)
plutil -replace GoogleMapsKey -string "$maps_key" "$info_plist"

if [ -f "$firebase_source" ]; then
  cp "$firebase_source" "$firebase_destination"
else
  rm -f "$firebase_destination"
fi
