<!doctype html>
<title>Returning to Dropline</title>
<!-- The preview's redirect URI. createFakeSignInBrowser reads this page's query. -->
