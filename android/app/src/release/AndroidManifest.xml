<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- The app is offline. This also removes the permission that libraries declare. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
