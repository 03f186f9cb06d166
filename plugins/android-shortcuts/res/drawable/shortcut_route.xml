<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is "time" from Ionicons (MIT licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/iconBackground" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0Z" />
  <path android:fillColor="@android:color/white" android:pathData="M23.3 13.5Q24.3 13.4 25.4 13.5Q27.4 13.8 29.3 14.9Q31.1 15.9 32.4 17.6Q35.2 21.3 34.4 25.8Q33.9 28.3 32.4 30.4Q31.6 31.6 30.4 32.4Q28.1 34 25.4 34.5Q24.8 34.6 24 34.6Q23.1 34.6 22.6 34.5Q19.8 34 17.6 32.4Q16.4 31.6 15.6 30.4Q13.9 28.2 13.5 25.4Q13.3 24 13.5 22.6Q13.9 20.2 15.2 18.2Q16.5 16.2 18.6 15Q20.7 13.6 23.3 13.5ZM24.4 16.8Q24.4 16.8 24.4 16.8Q23.7 16.4 23.3 17.1Q23.3 17.1 23.2 17.2V21.2V25L23.3 25.2Q23.4 25.4 23.6 25.5Q23.6 25.5 23.8 25.6H26.3Q29.1 25.7 29.4 25.4Q29.7 25.2 29.6 24.7Q29.6 24.2 29.2 24.1Q29 24 26.9 24Q26.9 24 24.8 24V20.6V17.2L24.7 17.1Q24.6 16.9 24.4 16.8Z" />
</vector>
