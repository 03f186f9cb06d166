<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is "videocam" from Ionicons (MIT licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/iconBackground" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0Z" />
  <path android:fillColor="@android:color/white" android:pathData="M14.8 16.7Q15.1 16.7 19.9 16.7Q24.7 16.7 25 16.7Q26.2 16.9 27 17.7Q27.6 18.3 27.9 19.3L28 19.6V24Q28 27.7 28 28.3Q27.9 28.8 27.6 29.4Q27.4 29.9 27 30.3Q26.6 30.7 26.2 30.9Q25.5 31.2 24.9 31.3Q24.3 31.3 19.9 31.3H14.7L14.3 31.2Q12.5 30.6 11.9 28.8L11.8 28.5V24V19.5L11.9 19.2Q12.2 18.2 13 17.5Q13.8 16.8 14.8 16.7ZM34 17.6Q34 17.6 34 17.6Q34.6 17.3 35.2 17.7Q35.8 17.9 36 18.4Q36 18.4 36.1 18.7L36.2 23.9Q36.2 29.2 36.1 29.4Q35.8 30.2 35 30.4Q34.5 30.6 34 30.4Q33.8 30.3 31.7 28.9Q29.7 27.5 29.4 27.2Q29 26.8 28.8 26.2Q28.8 26 28.8 24Q28.8 22 28.8 21.8Q29 21.2 29.3 20.9Q29.5 20.6 31.7 19.1Q33.9 17.6 34 17.6Z" />
</vector>
