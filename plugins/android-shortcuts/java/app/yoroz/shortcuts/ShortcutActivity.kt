package app.yoroz.shortcuts

import android.app.Activity
import android.content.Intent
import android.os.Bundle

/**
 * Forwards a shortcut's link to the main activity.
 *
 * Android clears the task of a static shortcut's activity, so this one has its own task.
 * Destroying the main activity would shut down expo-speech until the process ends.
 */
class ShortcutActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val linkIntent = Intent(Intent.ACTION_VIEW, intent.data)
      .setClassName(this, "$packageName.MainActivity")
      .addFlags(Intent.FLAG_ACTIVITY_NEW_TASK)
    startActivity(linkIntent)
    finish()
  }
}
