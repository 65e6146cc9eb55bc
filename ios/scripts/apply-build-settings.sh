#!/bin/bash
# An Xcode build phase: checks the release settings, and copies the optional ones into the app.
set -euo pipefail

dotenv_path="$SRCROOT/../.env"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

get_setting() {
  if [ -n "${!1:-}" ]; then
    printf '%s' "${!1}"
  elif [ -f "$dotenv_path" ]; then
    sed -n "s/^$1=//p" "$dotenv_path" | tr -d '\r\n'
  fi
}

if [ "$CONFIGURATION" = Release ]; then
  missing_names=''
  for name in FIREBASE_API_KEY FIREBASE_APP_ID FIREBASE_PROJECT_ID; do
    [ -n "$(get_setting "$name")" ] || missing_names="$missing_names $name"
  done
  if [ -n "$missing_names" ]; then
    echo "error: Set$missing_names in .env or the environment." >&2
    exit 1
  fi
fi

mkdir -p "$resources_directory"
rm -f "$resources_directory/MapsApiKey.txt" "$resources_directory/GoogleService-Info.plist"
if [ -n "$(get_setting GOOGLE_MAPS_API_KEY)" ]; then
  get_setting GOOGLE_MAPS_API_KEY >"$resources_directory/MapsApiKey.txt"
fi
if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$resources_directory/"
fi
