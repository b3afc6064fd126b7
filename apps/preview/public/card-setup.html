<!doctype html>
<!-- The card page redirects here when it finishes; src/device/card-page.ts then closes the frame. -->
<title>Card setup finished</title>
