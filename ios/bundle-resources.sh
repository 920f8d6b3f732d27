#!/bin/sh
# An Xcode build phase. It puts in the app the files that a fresh clone does not have.
set -e

resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
cd "$SRCROOT/.."

"$NODE_BINARY" document-page/build.js
ditto assets/web "$resources/web"

if [ -f ios/GoogleService-Info.plist ]; then
  cp ios/GoogleService-Info.plist "$resources/"
fi
