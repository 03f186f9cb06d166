<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <!-- Opens the app when the spoken feature matches no shortcut. -->
    <intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${applicationId}"
      android:targetClass="app.yoroz.shortcuts.ShortcutActivity" />
  </capability>

  <shortcut
    android:shortcutId="traffic"
    android:icon="@drawable/shortcut_traffic"
    android:shortcutShortLabel="@string/shortcut_traffic">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="yoroz://voice/traffic"
      android:targetPackage="${applicationId}"
      android:targetClass="app.yoroz.shortcuts.ShortcutActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_traffic_names" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="route"
    android:icon="@drawable/shortcut_route"
    android:shortcutShortLabel="@string/shortcut_route">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="yoroz://voice/route"
      android:targetPackage="${applicationId}"
      android:targetClass="app.yoroz.shortcuts.ShortcutActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_route_names" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="cameras"
    android:icon="@drawable/shortcut_cameras"
    android:shortcutShortLabel="@string/shortcut_cameras">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="yoroz://cameras"
      android:targetPackage="${applicationId}"
      android:targetClass="app.yoroz.shortcuts.ShortcutActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_cameras_names" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="planner"
    android:icon="@drawable/shortcut_planner"
    android:shortcutShortLabel="@string/shortcut_planner">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="yoroz://planner"
      android:targetPackage="${applicationId}"
      android:targetClass="app.yoroz.shortcuts.ShortcutActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_planner_names" />
    </capability-binding>
  </shortcut>
</shortcuts>
