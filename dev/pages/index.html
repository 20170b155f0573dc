<!doctype html>
<!-- Expo's "Web" link opens this page. It has no body, since Expo would load the phone's entry into one. -->
<title>Dropslip preview</title>
<meta http-equiv="refresh" content="0; url=/preview.html" />
