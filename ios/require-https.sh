#!/bin/sh
# A build phase. Only a debug build may use plain HTTP, which Metro and the sandbox need.
set -e
[ "$CONFIGURATION" = Debug ] && exit 0

case "$QRPAY_SERVER_URL" in
  https://*) ;;
  *)
    echo "error: A release needs QRPAY_SERVER_URL, starting with https://" >&2
    exit 1
    ;;
esac

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
