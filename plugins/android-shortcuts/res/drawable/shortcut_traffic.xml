<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph is "car" from Ionicons (MIT licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/iconBackground" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0Z" />
  <path android:fillColor="@android:color/white" android:pathData="M18.2 16Q18.5 15.9 24 15.9Q29.5 15.9 29.8 16Q31 16.3 31.5 17.1Q31.7 17.4 32.7 19.8L33.8 22.2V26.8Q33.8 31.5 33.6 31.7Q33.5 32 33.1 32.1Q32.9 32.1 32.1 32.1Q31.4 32.1 31.2 32.1Q30.8 32 30.6 31.7Q30.5 31.5 30.5 31V30.5H24H17.5V31Q17.5 31.5 17.4 31.7Q17.2 32 16.8 32.1Q16.6 32.1 15.9 32.1Q15.1 32.1 14.9 32.1Q14.5 32 14.4 31.7Q14.2 31.5 14.2 26.8V22.2L15.3 19.8Q16.3 17.4 16.5 17.1Q17 16.3 18.2 16ZM29.7 17.6 29.4 17.5H24.1Q18.8 17.5 18.6 17.5Q18.1 17.7 17.9 18Q17.8 18.1 17 19.8L16.3 21.6H20.1Q24 21.6 27.9 21.6H31.7L31 19.8Q30.2 18.1 30.1 17.9Q30 17.8 29.7 17.6ZM19 24.1Q17.9 23.6 17.1 24.5Q16.7 25 16.7 25.7Q16.7 26.3 17.2 26.8Q17.8 27.3 18.5 27.2Q19.3 27.1 19.7 26.5Q19.9 26.1 19.9 25.5Q19.8 24.5 19 24.1ZM30.3 24.1Q30.3 24.1 30.3 24.1Q29.8 23.9 29.3 24Q28.5 24.2 28.2 25Q27.9 25.8 28.3 26.5Q28.7 27.1 29.5 27.2Q30.2 27.3 30.8 26.8Q31.4 26.2 31.3 25.4Q31.1 24.5 30.3 24.1Z" />
</vector>
