<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is "navigate" from Ionicons (MIT licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/iconBackground" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0Z" />
  <path android:fillColor="@android:color/white" android:pathData="M33.5 13.5Q33.5 13.5 33.5 13.5Q34.2 13.3 34.5 13.8Q34.6 14 34.6 14.2Q34.6 14.5 30.1 24.2Q25.7 33.8 25.5 34.1Q25.3 34.6 24.8 34.6Q24.3 34.6 24.1 34Q24 33.9 24 29.1Q24 24.3 23.9 24.2Q23.8 24 23.3 24Q22.8 24 18.9 24Q14.1 24 13.9 23.9Q13.4 23.6 13.4 23.2Q13.4 22.8 13.7 22.6Q13.8 22.5 23.6 18Q33.4 13.5 33.5 13.5Z" />
</vector>
