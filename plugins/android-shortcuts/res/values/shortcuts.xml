<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_traffic">Traffic status</string>
  <string name="shortcut_route">Route time</string>
  <string name="shortcut_cameras">Cameras</string>
  <string name="shortcut_planner">Route planner</string>

  <!-- The spoken names of each feature. OPEN_APP_FEATURE does not support Turkish. -->
  <string-array name="shortcut_traffic_names" translatable="false">
    <item>traffic status</item>
    <item>traffic</item>
  </string-array>
  <string-array name="shortcut_route_names" translatable="false">
    <item>route time</item>
  </string-array>
  <string-array name="shortcut_cameras_names" translatable="false">
    <item>cameras</item>
  </string-array>
  <string-array name="shortcut_planner_names" translatable="false">
    <item>route planner</item>
  </string-array>
</resources>
